/** Socket.IO event names. docs/api.md lists their payloads. */
export const EVENTS = {
  messageSend: "message:send",
  messageNew: "message:new",
  messageRestored: "message:restored",
  messageRemoved: "message:removed",
  messageHidden: "message:hidden",
  messageDeleted: "message:deleted",
  reactionChanged: "reaction:changed",
  conversationRead: "conversation:read",
  blocksChanged: "blocks:changed",
  memberDeleted: "member:deleted",
  userChanged: "user:changed",
  noticeNew: "notice:new",
  notificationNew: "notification:new",
  moderationChanged: "moderation:changed",
};
