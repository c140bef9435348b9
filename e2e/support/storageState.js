/** Returns the browser storage of a device on which `member` signed in earlier. */
export function createStorageState(member, { theme, ...preferences }) {
  const entries = {
    ...(theme && { "device.theme": theme }),
    ...(member && {
      "porchside-dev:token": member.token,
      "member.user": JSON.stringify(member.user),
      "member.preferences": JSON.stringify(preferences),
    }),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({
    name,
    value,
  }));
  return {
    cookies: [],
    origins: [{ origin: process.env.WEB_APP_URL, localStorage }],
  };
}
