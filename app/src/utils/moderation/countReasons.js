import { REPORT_REASONS } from "@porchside/common";

/** Returns `{reason, count}` for each reason in `reports`, most frequent first. */
export function countReasons(reports) {
  return REPORT_REASONS.map((reason) => ({
    reason,
    count: reports.filter((report) => report.reason === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
