import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";

test("the config plugins leave no push entitlement and no photo permission", async () => {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      cwd: new URL("../..", import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    }
  );
  const { android, ios } = JSON.parse(stdout);
  const isBlocked = (name) =>
    android.blockedPermissions.includes(`android.permission.${name}`);

  assert.deepEqual(ios.entitlements, {});
  assert.ok(isBlocked("READ_MEDIA_IMAGES"));
  // Without it, expo-screen-capture throws at start from Android 14.
  assert.ok(!isBlocked("DETECT_SCREEN_CAPTURE"));
});
