import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { REACTION_EMOJIS } from "@porchside/common";

import {
  assertError,
  assertFields,
  assertOmits,
  blockMember,
  createMembers,
  createTestMember,
  getMessage,
  postMessage,
  startSuiteServer,
} from "./support/index.js";

function changeReaction(member, method, { id }, emoji) {
  return member.request(method, `/messages/${id}/reactions/${emoji}`);
}

describe("reactions", async () => {
  const server = await startSuiteServer();

  it("adds several reactions and removes one, each idempotently", async () => {
    const member = await createTestMember(server);
    const message = await postMessage(member);
    for (const emoji of [...REACTION_EMOJIS, "hug"])
      await changeReaction(member, "PUT", message, emoji);
    await changeReaction(member, "DELETE", message, "heart");
    const { body } = await changeReaction(member, "DELETE", message, "heart");
    assertFields(body.message, {
      reaction_counts: { hug: 1, thumbs_up: 1, strong: 1, pray: 1 },
      viewer_reactions: ["hug", "pray", "strong", "thumbs_up"],
      sequence_number: message.sequence_number,
      revision: message.revision + 6,
    });
    assertError(
      await changeReaction(member, "PUT", message, "angry"),
      "invalid_request",
      { field: "emoji" }
    );
  });

  it("broadcasts totals, and viewer_reactions to the reacting member only", async () => {
    const [author, reactor] = await createMembers(server, 2);
    const message = await postMessage(author);
    const authorSocket = await author.connectSocket();
    const reactorSocket = await reactor.connectSocket();
    await changeReaction(reactor, "PUT", message, "hug");
    const expectedPayload = {
      conversation_id: message.conversation_id,
      message_id: message.id,
      revision: message.revision + 1,
      reaction_counts: { hug: 1 },
    };
    assert.deepEqual(
      await authorSocket.waitForEvent("reaction:changed"),
      expectedPayload
    );
    assert.deepEqual(await reactorSocket.waitForEvent("reaction:changed"), {
      ...expectedPayload,
      viewer_reactions: ["hug"],
    });
  });

  it("counts the reaction of a blocked member anonymously", async () => {
    const [author, reactor, blocker] = await createMembers(server, 3);
    await blockMember(blocker, reactor);
    const message = await postMessage(author);
    const socket = await blocker.connectSocket();
    await changeReaction(reactor, "PUT", message, "hug");
    assertFields(await socket.waitForEvent("reaction:changed"), {
      reaction_counts: { hug: 1 },
    });
    const storedMessage = await getMessage(blocker, message);
    assertFields(storedMessage, {
      reaction_counts: { hug: 1 },
      viewer_reactions: [],
    });
    assertOmits([storedMessage, socket.events], [reactor.id]);
  });

  it("counts 12 concurrent reactions exactly, each with its own revision", async () => {
    const members = await createMembers(server, 12);
    const message = await postMessage(members[0]);
    const responses = await Promise.all(
      members.map((member) => changeReaction(member, "PUT", message, "heart"))
    );
    assert.equal(
      new Set(responses.map(({ body }) => body.message.revision)).size,
      12
    );
    assert.deepEqual((await getMessage(members[0], message)).reaction_counts, {
      heart: 12,
    });
  });
});
