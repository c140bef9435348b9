/** Returns the count on the Messages tab. */
export function useUnreadThreadCount() {
  return 0;
}
