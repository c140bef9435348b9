import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@porchside/common";
import dayjs from "dayjs";

import { i18n } from "../../locales/index.js";

const t = i18n.getFixedT(null, null, "base.time");

/** Returns, for example, "8:41 PM". */
export function formatTime(timestamp) {
  return dayjs(timestamp).format("h:mm A");
}

/** Returns, for example, "January 7, 2027". */
export function formatDate(timestamp) {
  return dayjs(timestamp).format("MMMM D, YYYY");
}

/** Returns, for example, "January 7, 2027 at 8:41 PM". */
export function formatDateTime(timestamp) {
  return t("dateTime", {
    date: formatDate(timestamp),
    time: formatTime(timestamp),
  });
}

/** Returns, for example, "January 2027". Also accepts "2027-01". */
export function formatMonth(timestamp) {
  return dayjs(timestamp).format("MMMM YYYY");
}

/** Returns "Today", "Yesterday", "Monday, January 4" or a date with its year. */
export function formatDay(timestamp, now = Date.now()) {
  const date = dayjs(timestamp);
  if (date.isSame(now, "day")) return t("today");
  if (date.add(1, "day").isSame(now, "day")) return t("yesterday");
  return date.isSame(now, "year")
    ? date.format("dddd, MMMM D")
    : formatDate(date);
}

/** Returns "Now", "2m", "3h", "4d" or, after a week, "Jan 7". */
export function formatRelativeTime(timestamp, now = Date.now()) {
  const elapsedMs = dayjs(now).diff(timestamp);
  const formatUnit = (key, unitMs) =>
    t(key, { count: Math.floor(elapsedMs / unitMs) });
  if (elapsedMs < MINUTE_MS) return t("now");
  if (elapsedMs < HOUR_MS) return formatUnit("shortMinutes", MINUTE_MS);
  if (elapsedMs < DAY_MS) return formatUnit("shortHours", HOUR_MS);
  if (elapsedMs < 7 * DAY_MS) return formatUnit("shortDays", DAY_MS);
  return dayjs(timestamp).format("MMM D");
}

/** Returns `durationMs` rounded up: "40 seconds", "15 minutes" or "2 hours". */
export function formatDuration(durationMs) {
  const formatUnit = (key, unitMs) =>
    t(key, { count: Math.ceil(durationMs / unitMs) });
  if (durationMs < MINUTE_MS) return formatUnit("seconds", SECOND_MS);
  if (durationMs < HOUR_MS) return formatUnit("minutes", MINUTE_MS);
  return formatUnit("hours", HOUR_MS);
}
