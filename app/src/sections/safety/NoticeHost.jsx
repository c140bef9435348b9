/** Mounted beside the member stack to show moderator notices. */
export function NoticeHost() {
  return null;
}
