import assert from "node:assert/strict";
import { test } from "node:test";

import { RATE_LIMITS } from "@porchside/common";
import fc from "fast-check";

import { createTestMember, waitUntil } from "../../../dev/testing/index.js";
import { queryKeys } from "../../src/services/api/queryKeys.js";
import { createSteps } from "./support/createSteps.js";
import { startSuite } from "./support/fixtures.js";

// Set these variables for a longer search.
const PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20270107),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 4),
  endOnFailure: true,
};
const ACTIVITY_WEIGHTS = {
  sendOwn: 5,
  sendPeer: 5,
  reactOwn: 3,
  reactPeer: 3,
  deletePeerMessage: 1,
  removeMessage: 1,
  hideMessage: 2,
  setOwnBlock: 1,
};
const REORDERING_WEIGHTS = {
  delayEvents: 2,
  duplicateEvents: 1,
  deliverReordered: 1,
};
const LOSS_WEIGHTS = {
  dropEvents: 1,
  dropAcknowledgements: 1,
  dropResponses: 1,
  clearFaults: 2,
  interruptSocket: 1,
  setNetwork: 2,
  restartDevice: 1,
  setPeerBlock: 1,
};

const suite = await startSuite();

function createScenarioArbitrary(weights) {
  const nameArbitrary = fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    }))
  );
  return fc
    .noBias(
      fc.array(fc.tuple(nameArbitrary, fc.nat(599)), {
        minLength: 40,
        maxLength: 40,
      })
    )
    .filter(
      (scenario) =>
        scenario.filter(([name]) => name === "sendOwn").length <=
        RATE_LIMITS.messages.count
    );
}

function assertOrdered(messages) {
  const numbers = messages.map((message) => message.sequence_number);
  assert.deepEqual(
    numbers,
    [...new Set(numbers)].sort((left, right) => left - right)
  );
}

// A preview shows no reactions, so the lists do not apply them.
function describeSummaries(summaries) {
  return summaries.map(({ last_message: message, ...summary }) => ({
    ...summary,
    preview: message && [message.id, message.status, message.body],
  }));
}

async function assertConverged({ member, device }, sentBodies) {
  const { rooms } = await member.requestOrThrow("GET", "/rooms");
  assert.deepEqual(
    describeSummaries(device.getQueryData(queryKeys.rooms)),
    describeSummaries(rooms)
  );
  const { conversations } = await member.requestOrThrow(
    "GET",
    "/conversations"
  );
  const threads = device.getQueryData(queryKeys.threads);
  assert.deepEqual(
    describeSummaries(threads.filter((thread) => !thread.is_local)),
    describeSummaries(conversations)
  );
  // A rejected message keeps the one thread listed.
  const hasEntries = device.getQueue().length > 0;
  assert.equal(threads.length, hasEntries ? 1 : conversations.length);

  const rejectedBodies = device.getQueue().map(({ body, error }) => {
    assert.equal(error?.code, "blocked");
    return body;
  });
  for (const [conversationId, bodies] of Object.entries(sentBodies)) {
    const page = await member.request(
      "GET",
      `/conversations/${conversationId}/messages`
    );
    const expectedMessages = page.status === 404 ? [] : page.body.messages;
    assert.deepEqual(
      device.getMessages(conversationId).toReversed().slice(0, 50),
      expectedMessages.toReversed()
    );

    const { rows } = await suite.server.pool.query(
      "SELECT body FROM messages WHERE conversation_id = $1 AND sender_id = $2 ORDER BY sequence_number",
      [conversationId, member.id]
    );
    assert.deepEqual(
      rows.map(({ body }) => body),
      bodies.filter((body) => !rejectedBodies.includes(body))
    );
  }
}

// Compares after each change of the device's state, which stays under the request limit.
async function waitForConvergence(fixture, sentBodies) {
  const { device } = fixture;
  let comparedState;
  await waitUntil(() => {
    const state = JSON.stringify([
      device.getState("messages"),
      device.getQueue(),
      device.runtime.queryClient.getQueriesData({
        queryKey: queryKeys.conversations,
      }),
    ]);
    if (state === comparedState) return false;
    comparedState = state;
    return assertConverged(fixture, sentBodies).then(
      () => true,
      () => false
    );
  }).catch(() => assertConverged(fixture, sentBodies));
}

/** Runs random scenarios, ends all faults, calls `recover(fixture)` and expects the server's state. */
function checkConvergence(testContext, weights, recover) {
  const property = fc.asyncProperty(
    createScenarioArbitrary(weights),
    async (scenario) => {
      const [fixture, ...reporters] = await Promise.all([
        suite.startFixture(testContext),
        ...Array.from({ length: 3 }, () => createTestMember(suite.server)),
      ]);
      const { member, threadId, device } = fixture;
      const conversationIds = [threadId, member.rooms.main];
      const { steps, sentBodies } = await createSteps(
        { ...suite, reporters },
        fixture,
        member.rooms.main
      );
      for (const id of conversationIds) await device.openConversation(id);

      for (const [name, value] of scenario) {
        await steps[name](value);
        if (name === "restartDevice")
          conversationIds.forEach(
            device.runtime.conversations.openConversation
          );
        conversationIds.map(device.getMessages).forEach(assertOrdered);
      }
      steps.clearFaults();
      steps.deliverReordered(0);
      recover(fixture);
      await waitForConvergence(fixture, sentBodies);
      await fixture.closeFixture();
    }
  );
  return fc.assert(property, PARAMETERS);
}

test("converges without a reconnect when events are duplicated and reordered", (t) =>
  checkConvergence(
    t,
    { ...ACTIVITY_WEIGHTS, ...REORDERING_WEIGHTS },
    () => {}
  ));

test("converges after one reconnect when packets are lost and the app restarts", (t) =>
  checkConvergence(
    t,
    { ...ACTIVITY_WEIGHTS, ...REORDERING_WEIGHTS, ...LOSS_WEIGHTS },
    ({ setOnline }) => {
      setOnline(false);
      setOnline(true);
    }
  ));
