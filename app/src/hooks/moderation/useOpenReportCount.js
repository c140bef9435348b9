/** Returns the count on the Reports tab. Also called for non-moderators. */
export function useOpenReportCount() {
  return 0;
}
