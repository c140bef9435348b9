// The .invalid domain never resolves (RFC 6761), so a build with no address
// sends nothing anywhere and still opens the crisis sheet.
const UNCONFIGURED_API_URL = "https://porchside.invalid";

/** The server address that the bundler inlined, without a trailing slash. */
export const API_URL = (
  process.env.EXPO_PUBLIC_API_URL || UNCONFIGURED_API_URL
).replace(/\/+$/, "");
