const { getDefaultConfig } = require("expo/metro-config");

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";

if (!apiUrl) {
  console.warn(
    "EXPO_PUBLIC_API_URL is not set, so this build cannot reach a server."
  );
} else if (!/^https?:\/\/\S+$/.test(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an HTTP or HTTPS URL, received "${apiUrl}"`
  );
}

module.exports = {
  ...getDefaultConfig(__dirname),
  // Babel inlines the address, but Metro's cache key omits the environment.
  cacheVersion: `api-url:${apiUrl}`,
};
