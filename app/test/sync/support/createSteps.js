import { EVENTS, MINUTE_MS, REACTION_EMOJIS } from "@porchside/common";

import { dropPacket } from "./startFaultTransport.js";

const RECENT_MESSAGE_COUNT = 4;
// Refusals and transport failures that a random sequence of steps provokes.
const EXPECTED_CODES = ["not_found", "unreachable", "session_ended"];

function ignoreExpectedError(error) {
  if (!EXPECTED_CODES.includes(error.code)) throw error;
}

/**
 * Returns the steps of the convergence property, each a function of a random
 * integer, and `sentBodies`, the device's messages by conversation id.
 */
export async function createSteps(
  { server, moderator, reporters },
  fixture,
  roomId
) {
  const { member, peer, threadId, device, transport, setOnline } = fixture;
  const peerSocket = await peer.connectSocket();
  const sentBodies = { [roomId]: [], [threadId]: [] };
  const delayedDeliveries = [];
  let messageCount = 0;

  const selectConversation = (value) => (value % 3 === 0 ? threadId : roomId);
  const selectEmoji = (value) =>
    REACTION_EMOJIS[value % REACTION_EMOJIS.length];

  function createBody() {
    // Keeps each sender under the posting limit.
    server.clock.advance(MINUTE_MS);
    messageCount += 1;
    return `Text ${messageCount}`;
  }

  /** Returns a step that runs `action` on a recently broadcast message, if one exists. */
  const createMessageStep = (action) => async (value) => {
    const rows = peerSocket
      .getEvents(EVENTS.messageNew)
      .filter((row) => row.conversation_id === selectConversation(value))
      .slice(-RECENT_MESSAGE_COUNT);
    if (rows.length > 0) await action(rows[value % rows.length], value);
  };

  const steps = {
    async sendOwn(value) {
      const { conversation_id, body } = await device.sendText(
        selectConversation(value),
        createBody()
      );
      sentBodies[conversation_id].push(body);
    },
    sendPeer: (value) =>
      peer.sendMessage(selectConversation(value), createBody()),
    reactOwn: createMessageStep(async ({ id, conversation_id }, value) => {
      const message = device
        .getMessages(conversation_id)
        .find((row) => row.id === id);
      if (!message) return;
      await device.runtime.messages
        .toggleReaction(message, selectEmoji(value))
        .catch(ignoreExpectedError);
    }),
    reactPeer: createMessageStep(({ id }, value) =>
      peer.request("PUT", `/messages/${id}/reactions/${selectEmoji(value)}`)
    ),
    deletePeerMessage: createMessageStep(({ id }) =>
      peer.request("DELETE", `/messages/${id}`)
    ),
    removeMessage: createMessageStep(({ id }) =>
      moderator.request("POST", `/moderation/messages/${id}/remove`, {
        reason: "spam",
        expects_open_report: false,
      })
    ),
    hideMessage: createMessageStep(async ({ id }, value) => {
      await Promise.all(
        reporters.map((reporter) =>
          reporter.request("POST", `/messages/${id}/reports`, {
            reason: "spam",
          })
        )
      );
      if (value % 5 < 3)
        await moderator.request("POST", `/moderation/messages/${id}/dismiss`);
    }),
    setOwnBlock(value) {
      const { blockMember, unblockMember } = device.runtime.blocks;
      return (value % 3 === 0 ? blockMember : unblockMember)(peer.id).catch(
        ignoreExpectedError
      );
    },
    setPeerBlock: (value) =>
      peer.requestOrThrow(
        value % 3 === 0 ? "PUT" : "DELETE",
        `/blocks/${member.id}`
      ),

    delayEvents() {
      transport.interceptEvent = (deliver) => delayedDeliveries.push(deliver);
    },
    duplicateEvents() {
      transport.interceptEvent = (deliver) => {
        deliver();
        delayedDeliveries.push(deliver);
      };
    },
    deliverReordered(value) {
      while (delayedDeliveries.length > 0) {
        const [deliver] = delayedDeliveries.splice(
          -1 - (value % delayedDeliveries.length),
          1
        );
        deliver();
      }
    },
    dropEvents() {
      transport.interceptEvent = dropPacket;
    },
    dropAcknowledgements() {
      transport.interceptAcknowledgement = dropPacket;
    },
    dropResponses() {
      transport.interceptResponse = () =>
        Promise.reject(new Error("response dropped"));
    },
    clearFaults: transport.clearFaults,
    interruptSocket: transport.interruptSocket,
    setNetwork: (value) => setOnline(value % 2 === 0),
    restartDevice: device.restartApp,
  };
  return { steps, sentBodies };
}
