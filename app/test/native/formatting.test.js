import { Platform } from "react-native";

import {
  createContactUrl,
  formatDay,
  formatRelativeTime,
  getErrorMessage,
} from "../../src/utils/base/index.js";

const NOW = "2027-01-07T00:30:00";

test.each([
  ["2027-01-07T00:31:00", "Now", "Today"],
  ["2027-01-06T23:59:00", "31m", "Yesterday"],
  ["2027-01-06T00:31:00", "23h", "Yesterday"],
  ["2027-01-04T00:30:00", "3d", "Monday, January 4"],
  ["2026-12-30T12:00:00", "Dec 30", "December 30, 2026"],
])(
  "formats %s as %s and %s",
  (timestamp, expectedRelativeTime, expectedDay) => {
    expect(formatRelativeTime(timestamp, NOW)).toBe(expectedRelativeTime);
    expect(formatDay(timestamp, NOW)).toBe(expectedDay);
  }
);

test.each([
  [
    { code: "blocked", message: "You can't message this member" },
    "You can't message this member",
  ],
  [{ code: "rate_limited", retry_after_ms: 400 }, "in 1 second."],
  [{ code: "rate_limited", retry_after_ms: 61_000 }, "in 2 minutes."],
  [
    {
      code: "service_unavailable",
      message: "status code 502",
      isProxyError: true,
    },
    "having trouble",
  ],
  [
    { code: "invalid_request", message: "limit must be an integer" },
    "Something went wrong",
  ],
  [new TypeError("user is null"), "Something went wrong"],
])("describes the error %j to a member", (error, expectedText) => {
  expect(getErrorMessage(error)).toContain(expectedText);
});

test("adds a text keyword with the platform's separator", () => {
  expect(
    createContactUrl({ kind: "sms", value: "741741", keyword: "HOME" })
  ).toBe(
    { ios: "sms:741741&body=HOME", android: "sms:741741?body=HOME" }[
      Platform.OS
    ]
  );
});
