/** Every react-query key. A shorter key is the prefix of the keys below it. */
export const queryKeys = {
  resources: ["resources"],
  notices: ["notices"],
  notificationPreferences: ["notificationPreferences"],
  blockedMembers: ["blockedMembers"],
  reportableConversations: ["reportableConversations"],

  conversations: ["conversations"],
  rooms: ["conversations", "rooms"],
  threads: ["conversations", "threads"],
  conversationDetails: ["conversations", "detail"],
  conversation: (conversationId) => ["conversations", "detail", conversationId],

  messagePage: (conversationId, before) => [
    "messagePage",
    conversationId,
    before,
  ],
  quotes: ["quotes"],
  quote: (messageId) => ["quotes", messageId],

  members: ["members"],
  member: (memberId) => ["members", "profile", memberId],
  memberSearch: (query) => ["members", "search", query],

  moderation: ["moderation"],
  moderationQueue: ["moderation", "queue"],
  moderationContext: (messageId) => ["moderation", "context", messageId],
  moderationActions: ["moderation", "actions"],
  moderationSuspensions: ["moderation", "suspensions"],
};
