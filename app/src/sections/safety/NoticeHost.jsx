import { useNotices } from "#hooks";
import { NoticeSheet } from "#sheets";

/** Shows unread moderator notices above whichever screen is open. */
export function NoticeHost() {
  const { notices, isOpen, markNoticesRead, postponeNotices } = useNotices();
  return (
    <NoticeSheet
      isOpen={isOpen}
      notices={notices}
      onAcknowledge={markNoticesRead}
      onClose={postponeNotices}
    />
  );
}
