import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import { dispatchPushes } from "../src/controllers/notifications.js";
import {
  assertOmits,
  blockMember,
  createModerator,
  createTestMember,
  deleteAccount,
  flushEvents,
  getOutcome,
  hideMessage,
  postMessage,
  postPhoto,
  registerPushToken,
  reportMessage,
  reviewMessage,
  startSuiteServer,
} from "./support/index.js";
import { readSurfaces } from "./support/surfaces.js";

// In a thread, "member" is the recipient. Blocks are between "author" and "member".
const ROLES = ["author", "member", "outsider", "moderator"];

// `views` has what each of ROLES sees in a room.
const STATES = {
  visible: { views: ["content", "content", "content", "content"] },
  sensitive: {
    views: ["content", "content", "content", "content"],
    isSensitive: true,
  },
  hidden: {
    views: ["content", "nothing", "nothing", "nothing"],
    event: "message:hidden",
    afterSend: ({ server, message }) => hideMessage(server, message),
    // A thread has one possible reporter, so its messages are never hidden.
    kinds: ["room"],
  },
  removed: {
    views: ["placeholder", "placeholder", "placeholder", "placeholder"],
    event: "message:removed",
    async afterSend({ member, moderator, message }) {
      await reportMessage(member, message);
      await reviewMessage(moderator, message, "remove");
    },
  },
  "deleted under an open report": {
    views: ["placeholder", "placeholder", "placeholder", "placeholder"],
    event: "message:deleted",
    async afterSend({ author, member, message }) {
      await reportMessage(member, message);
      await author.requestOrThrow("DELETE", `/messages/${message.id}`);
    },
  },
  deleted: {
    views: ["placeholder", "placeholder", "placeholder", "placeholder"],
    event: "message:deleted",
    afterSend: ({ author, message }) =>
      author.requestOrThrow("DELETE", `/messages/${message.id}`),
  },
  "member blocks author": {
    views: ["content", "nothing", "content", "content"],
    createBlock: ({ author, member }) => blockMember(member, author),
  },
  "author blocks member": {
    views: ["content", "nothing", "content", "content"],
    createBlock: ({ author, member }) => blockMember(author, member),
  },
  "deleted author": {
    views: [null, "content", "content", "content"],
    isAuthorDeleted: true,
    afterSend: ({ author }) => deleteAccount(author),
  },
  "deleted author who erased everything": {
    views: [null, "placeholder", "placeholder", "placeholder"],
    isAuthorDeleted: true,
    afterSend: ({ author }) => deleteAccount(author, { erase_messages: true }),
  },
};

function isInAudience(kind, state, role) {
  return kind === "room"
    ? !(state.createBlock && role === "member")
    : role === "author" || role === "member";
}

function getExpectedSurfaces(kind, state, role) {
  const isThread = kind === "thread";
  const isThreadHidden =
    isThread && (state.createBlock || !isInAudience(kind, state, role));
  const view = isThreadHidden ? "nothing" : state.views[ROLES.indexOf(role)];
  const isUnread = view === "content" && role !== "author";
  const notificationText =
    isThread || state.isSensitive ? "generic" : "content";
  const notification = isUnread ? notificationText : "nothing";
  const isPhotoServed = view === "content" && !state.isAuthorDeleted;
  const isWritable =
    view === "content" && !state.event && !(isThread && state.isAuthorDeleted);
  const events = [["message:new", "content"]];
  if (state.event) events.push([state.event, "placeholder"]);
  return {
    history: view,
    singleRead: view,
    preview: view,
    repeatedAcknowledgement: role === "author" ? state.views[0] : "nothing",
    events: isInAudience(kind, state, role) ? events : [],
    unreadCount: Number(isUnread),
    isPhotoServed,
    isSmallPhotoServed: isPhotoServed,
    push: notification,
    pendingNotification: notification,
    canReact: isWritable,
    canReply: isWritable,
  };
}

async function attemptWrites(viewer, { id, conversation_id }) {
  const reaction = await viewer.request("PUT", `/messages/${id}/reactions/hug`);
  const reply = await viewer.socket.sendMessage(conversation_id, "Reply", {
    reply_to_message_id: id,
  });
  return {
    canReact: getOutcome(reaction) === "ok",
    canReply: getOutcome(reply) === "ok",
  };
}

describe("visibility", async () => {
  const server = await startSuiteServer();
  // The tests dispatch pushes themselves, after the message has reached its state.
  await server.context.jobQueue.stop();

  async function createViewer(role) {
    const viewer = await (
      role === "moderator" ? createModerator : createTestMember
    )(server);
    await registerPushToken(viewer);
    await viewer.requestOrThrow("PATCH", "/me", {
      shows_notification_previews: true,
    });
    return { ...viewer, role, socket: await viewer.connectSocket() };
  }

  async function createMessageInState(
    kind,
    state,
    [author, member, , moderator]
  ) {
    const isRoom = kind === "room";
    const conversationId = isRoom
      ? author.rooms.main
      : await author.openThread(member);
    // A block refuses a direct message, so in a thread it follows the send.
    if (isRoom) await state.createBlock?.({ author, member });
    const message = await postPhoto(author, conversationId, randomUUID(), {
      is_sensitive: state.isSensitive,
    });
    await author.socket.waitForEvent(
      "message:new",
      ({ id }) => id === message.id
    );
    if (!isRoom) await state.createBlock?.({ author, member });
    await state.afterSend?.({ server, author, member, moderator, message });
    if (state.event) {
      await author.socket.waitForEvent(state.event);
      await member.socket.waitForEvent(state.event);
    }
    await dispatchPushes(server.context, conversationId);
    return message;
  }

  for (const [stateName, state] of Object.entries(STATES)) {
    for (const kind of state.kinds ?? ["room", "thread"]) {
      it(`shows each role the state "${stateName}" in a ${kind}`, async () => {
        const allViewers = await Promise.all(ROLES.map(createViewer));
        const message = await createMessageInState(kind, state, allViewers);
        const viewers = allViewers.filter(
          (viewer, index) => state.views[index]
        );
        const surfaces = {};
        const expectedSurfaces = {};
        for (const viewer of viewers) {
          surfaces[viewer.role] = await readSurfaces(server, viewer, message);
          expectedSurfaces[viewer.role] = getExpectedSurfaces(
            kind,
            state,
            viewer.role
          );
        }
        for (const viewer of viewers) {
          Object.assign(
            surfaces[viewer.role],
            await attemptWrites(viewer, message)
          );
          viewer.socket.disconnect();
        }
        assert.deepEqual(surfaces, expectedSurfaces);
      });
    }
  }

  it("sends no event about a message's later changes across a block", async () => {
    const [author, blocker, blocked, moderator] = await Promise.all(
      ROLES.map(createViewer)
    );
    await blockMember(blocker, author);
    await blockMember(author, blocked);
    const message = await postMessage(author);
    await moderator.requestOrThrow(
      "PUT",
      `/messages/${message.id}/reactions/hug`
    );
    await hideMessage(server, message);
    await reviewMessage(moderator, message, "dismiss");
    await reviewMessage(moderator, message, "remove", {
      expects_open_report: false,
    });
    await deleteAccount(author);
    await moderator.socket.waitForEvent("member:deleted");
    for (const { socket } of [blocker, blocked]) {
      await flushEvents(socket);
      assertOmits(socket.events, [message.id, "member:deleted"]);
    }
  });
});
