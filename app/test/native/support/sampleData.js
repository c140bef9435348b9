import { NOTIFICATION_TARGETS } from "@porchside/common";
import { TEST_USER } from "./renderApp.jsx";

const TIMESTAMP = "2026-02-01T12:00:00.000Z";
const PHOTO = { photo_path: "a.jpg", photo_width: 800, photo_height: 600 };
const AUTHOR = { id: "member-2", display_name: "quiet_river", role: "member" };
const FORMER_MEMBER = { ...AUTHOR, id: null, display_name: "Former member" };

export const MODERATOR = { ...TEST_USER, role: "moderator" };

// Empty strings and zeros are the values that `&&` turns into raw text.
const MESSAGES = [
  {
    body: "Plain text",
    reaction_counts: { hug: 2 },
    viewer_reactions: ["hug"],
  },
  {
    body: "A reply",
    reply_to_message_id: "message-1",
    sender: MODERATOR,
    is_sensitive: true,
  },
  { body: "A reply without its original", reply_to_message_id: "message-0" },
  { body: "", ...PHOTO },
  { body: "", sender: FORMER_MEMBER },
  { body: "Concealed text", is_sensitive: true },
  { body: "Reported text", viewer_has_reported: true, sender: FORMER_MEMBER },
  { body: null, status: "removed" },
  { body: null, status: "deleted" },
  {
    body: "Hidden text",
    status: "hidden",
    is_support_offered: true,
    sender: MODERATOR,
  },
  {
    body: "Latest text",
    sender: { id: "member-3", display_name: "sam", role: "moderator" },
  },
].map((fields, index) => ({
  id: `message-${index + 1}`,
  client_id: `client-${index + 1}`,
  conversation_id: "room",
  created_at: TIMESTAMP,
  sequence_number: index + 1,
  revision: index + 1,
  sender: AUTHOR,
  status: "visible",
  photo_path: null,
  reply_to_message_id: null,
  is_sensitive: false,
  reaction_counts: {},
  viewer_reactions: [],
  viewer_has_reported: false,
  ...fields,
}));

const createConversation = (id, fields) => ({
  id,
  kind: "dm",
  room_id: null,
  title: null,
  member: AUTHOR,
  last_message: MESSAGES[0],
  unread_count: 0,
  read_sequence_number: 0,
  is_request: false,
  is_read_only: false,
  ...fields,
});

const ROOM = createConversation("room", {
  kind: "room",
  room_id: "main",
  title: "Main",
  member: null,
  unread_count: 3,
});
const THREADS = [
  createConversation("request", { is_request: true }),
  createConversation("readOnly", { is_read_only: true, member: FORMER_MEMBER }),
];

const QUEUE_ITEM = {
  message: MESSAGES[3],
  report_count: 2,
  reports: [
    { id: 1, reason: "self_harm_risk", note: "A note", created_at: TIMESTAMP },
    { id: 2, reason: "other", note: "", created_at: TIMESTAMP },
  ],
  room_title: "Main",
  first_reported_at: TIMESTAMP,
  has_self_harm_risk: true,
  is_support_sent: false,
  author: {
    joined_month: "2026-01",
    is_suspended: false,
    removal_count: 0,
    suspension_count: 0,
  },
};

const SANCTION = {
  created_at: TIMESTAMP,
  reason: "spam",
  suspended_until: null,
  room_title: "Main",
};

export const NOTICES = [
  "removal",
  "suspension",
  "support",
  "restoration",
  "reinstatement",
].map((kind) => ({
  ...SANCTION,
  id: kind,
  kind,
  body: "We are here.",
  message_created_at: TIMESTAMP,
  support_email: "support@example.test",
}));

const createConversationBodies = (conversation, messages) => ({
  [`/conversations/${conversation.id}`]: { conversation },
  [`/conversations/${conversation.id}/messages`]: {
    messages: messages.map((message) => ({
      ...message,
      conversation_id: conversation.id,
    })),
    has_more: false,
    revision: messages.length,
  },
});

const BODY_BY_PATH = {
  ...createConversationBodies(ROOM, MESSAGES),
  ...createConversationBodies(THREADS[0], [MESSAGES[3]]),
  ...createConversationBodies(THREADS[1], [MESSAGES[4]]),
  ...createConversationBodies(
    createConversation("empty", { last_message: null }),
    []
  ),
  "/rooms": {
    rooms: [
      {
        id: "main",
        conversation_id: ROOM.id,
        title: ROOM.title,
        last_message: ROOM.last_message,
        unread_count: 3,
        read_sequence_number: 0,
      },
    ],
  },
  "/conversations": { conversations: THREADS },
  "/blocks": { members: [AUTHOR] },
  "/members": { members: [AUTHOR] },
  [`/members/${AUTHOR.id}`]: {
    member: { ...AUTHOR, joined_month: "2026-01", is_blocked: false },
  },
  "/reportable-conversations": {
    conversations: [{ id: "request", display_name: AUTHOR.display_name }],
  },
  "/me/notification-preferences": {
    preferences: Object.fromEntries(
      NOTIFICATION_TARGETS.map((target) => [target, true])
    ),
  },
  "/moderation/reports": {
    queue_items: [QUEUE_ITEM],
    open_count: 1,
    oldest_reported_at: TIMESTAMP,
  },
  "/moderation/messages/message-4/context": { messages: MESSAGES },
  "/moderation/actions": {
    actions: [
      {
        ...SANCTION,
        id: 1,
        kind: "remove",
        moderator: MODERATOR,
        member: AUTHOR,
        message: MESSAGES[0],
        undone_at: null,
        can_undo: true,
      },
    ],
    has_more: false,
  },
  "/moderation/suspensions": { suspensions: [{ ...SANCTION, member: AUTHOR }] },
};

/** The `routes` of renderApp that fill every screen. */
export const SAMPLE_ROUTES = Object.fromEntries(
  Object.entries(BODY_BY_PATH).map(([path, body]) => [
    `GET ${path}`,
    () => ({ body }),
  ])
);
