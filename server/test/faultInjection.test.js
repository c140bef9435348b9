import assert from "node:assert/strict";
import { it } from "node:test";

import { RATE_LIMITS } from "@porchside/common";
import fc from "fast-check";
import { io } from "socket.io-client";

import { startDevice } from "../../app/test/sync/support/startDevice.js";
import {
  createTestMember,
  getIds,
  runConcurrently,
  waitUntil,
} from "./support/index.js";
import { startCluster } from "./support/processes.js";

const SEED = 7;
const MEMBER_COUNT = 50;
const FAULT_COUNT = 20;
const BURST_SIZE = 2;
// Each member sends a burst in one of this many rounds, which exhausts the posting limit.
const ROUND_INTERVAL = (FAULT_COUNT * BURST_SIZE) / RATE_LIMITS.messages.count;
const ROOM_IDS = ["main", "anxiety", "depression"];
const WAIT_OPTIONS = { timeoutMs: 60_000 };

const FAULTS = [
  async function killProcess(server) {
    await server.stop("SIGKILL");
    await server.start();
  },
  function terminateConnections(server) {
    return server.terminateConnections();
  },
  function dropSockets(server, clients) {
    for (const client of clients)
      if (client.server === server) client.dropSocket();
  },
];

async function startClient(server, roomId) {
  const member = await createTestMember(server);
  const conversationId = member.rooms[roomId];
  const acknowledgedMessages = [];
  let socket;
  const device = await startDevice(server, member, {
    createSocket(url, options) {
      socket = io(url, {
        ...options,
        reconnectionDelay: 100,
        reconnectionDelayMax: 300,
      });
      const emitWithAck = socket.emitWithAck.bind(socket);
      return Object.assign(socket, {
        async emitWithAck(name, payload) {
          const result = await emitWithAck(name, payload);
          if (result.message) acknowledgedMessages.push(result.message);
          return result;
        },
      });
    },
  });
  await device.openConversation(conversationId);
  // Catch-up keeps every row from the oldest one on screen.
  device.runtime.messages.setViewport(conversationId, {
    oldestSequenceNumber: 1,
    isAtLatest: false,
  });
  return {
    server,
    member,
    device,
    conversationId,
    acknowledgedMessages,
    sentBodies: [],
    dropSocket: () => socket.io.engine.transport.ws?.terminate(),
  };
}

async function sendBurst({ member, device, conversationId, sentBodies }) {
  for (let index = 0; index < BURST_SIZE; index += 1) {
    sentBodies.push(`${member.displayName} ${sentBodies.length}`);
    await device.sendText(conversationId, sentBodies.at(-1));
  }
}

const countQueuedMessages = (clients) =>
  clients.flatMap(({ device }) => device.getQueue()).length;

it(`keeps the messages of ${MEMBER_COUNT} members once and in order through ${FAULT_COUNT} faults`, async (test) => {
  const servers = await startCluster(test, 2);
  const clients = await runConcurrently(MEMBER_COUNT, async (index) => {
    const client = await startClient(
      servers[index < MEMBER_COUNT / 2 ? 0 : 1],
      ROOM_IDS[index % ROOM_IDS.length]
    );
    test.after(client.device.stop);
    return client;
  });

  const rounds = fc.sample(
    fc.record({ serverIndex: fc.nat(1), deliveredCount: fc.nat(8) }),
    { seed: SEED, numRuns: FAULT_COUNT }
  );
  for (const [roundIndex, round] of rounds.entries()) {
    const senders = clients.filter(
      (_, index) => (index + roundIndex) % ROUND_INTERVAL === 0
    );
    await Promise.all(senders.map(sendBurst));
    // The fault starts after `deliveredCount` deliveries, with other sends in flight.
    const remainingCount = countQueuedMessages(clients) - round.deliveredCount;
    await waitUntil(
      () => countQueuedMessages(clients) <= remainingCount,
      WAIT_OPTIONS
    );
    const injectFault = FAULTS[roundIndex % FAULTS.length];
    await injectFault(servers[round.serverIndex], clients);
  }

  await waitUntil(() => countQueuedMessages(clients) === 0, WAIT_OPTIONS);
  const { rows } = await servers[0].pool.query(
    "SELECT id, conversation_id, sender_id, body FROM messages ORDER BY sequence_number"
  );
  assert.equal(rows.length, MEMBER_COUNT * RATE_LIMITS.messages.count);
  for (const { member, sentBodies, acknowledgedMessages } of clients) {
    const ownRows = rows.filter((row) => row.sender_id === member.id);
    assert.deepEqual(
      ownRows.map(({ body }) => body),
      sentBodies
    );
    for (const { id, body } of acknowledgedMessages)
      assert.equal(ownRows.find((row) => row.id === id)?.body, body);
  }

  // A process that dies between COMMIT and NOTIFY broadcasts nothing. The catch-up
  // of each minute covers that; returning to the foreground runs it at once.
  for (const { device } of clients) {
    device.controls.setAppState("background");
    device.controls.setAppState("active");
  }
  for (const { device, conversationId } of clients) {
    const expectedIds = getIds(
      rows.filter((row) => row.conversation_id === conversationId)
    );
    await waitUntil(
      () =>
        device.getMessages(conversationId).length >= expectedIds.length &&
        device.getSummary(conversationId).last_message?.id ===
          expectedIds.at(-1),
      WAIT_OPTIONS
    );
    assert.deepEqual(getIds(device.getMessages(conversationId)), expectedIds);
  }
});
