import { flushEvents, getField } from "./actions.js";

/** Returns "content", "placeholder" or "nothing": what `payload` shows of `message`. */
function classifyPayload(payload, { id, body, photo_path }) {
  const json = JSON.stringify(payload);
  if (json.includes(body) || json.includes(photo_path)) return "content";
  return json.includes(id) ? "placeholder" : "nothing";
}

/** Returns "content", "generic" or "nothing": what `notifications` say of `message`. */
function classifyNotifications(notifications, message) {
  const notification = notifications.find(
    ({ data }) =>
      data.conversation_id === message.conversation_id &&
      data.sequence_number === message.sequence_number
  );
  if (!notification) return "nothing";
  return notification.body.includes(message.body) ? "content" : "generic";
}

async function isPhotoServed(viewer, { photo_path }, size) {
  const { status } = await viewer.request(
    "GET",
    `/media/${photo_path}?size=${size}`
  );
  return status === 200;
}

/**
 * Returns what each surface shows `viewer` of `message`, which is the newest in
 * its conversation. `viewer.socket` has been connected since before it was sent.
 */
export async function readSurfaces(server, viewer, message) {
  const { id, conversation_id, client_id } = message;
  const classifyResponse = async (path) =>
    classifyPayload((await viewer.request("GET", path)).body, message);
  const conversations = [
    ...(await getField(viewer, "/rooms", "rooms")),
    ...(await getField(viewer, "/conversations", "conversations")),
  ];
  const conversation = conversations.find(
    (row) => (row.conversation_id ?? row.id) === conversation_id
  );
  // The unknown photo_path refuses the send unless it is a repeat.
  const acknowledgement = await viewer.socket.sendMessage(
    conversation_id,
    "Repeat",
    { client_id, photo_path: "unknown.jpg" }
  );
  await flushEvents(viewer.socket);

  return {
    history: await classifyResponse(
      `/conversations/${conversation_id}/messages`
    ),
    singleRead: await classifyResponse(`/messages/${id}`),
    preview: classifyPayload(conversations, message),
    repeatedAcknowledgement: classifyPayload(acknowledgement, message),
    events: viewer.socket.events
      .filter(({ payload }) => (payload.message_id ?? payload.id) === id)
      .map(({ name, payload }) => [name, classifyPayload(payload, message)]),
    unreadCount: conversation?.unread_count ?? 0,
    isPhotoServed: await isPhotoServed(viewer, message, "full"),
    isSmallPhotoServed: await isPhotoServed(viewer, message, "small"),
    push: classifyNotifications(
      server.pushes.filter(({ userId }) => userId === viewer.id),
      message
    ),
    pendingNotification: classifyNotifications(
      await getField(viewer, "/me/notifications", "notifications"),
      message
    ),
  };
}
