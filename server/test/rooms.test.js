import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { BUNDLED_RESOURCES, ROOM_IDS, ROOM_TITLES } from "@porchside/common";

import {
  assertError,
  assertFields,
  createTestClient,
  createTestMember,
  fillConversation,
  flushEvents,
  getConversation,
  getField,
  getIds,
  markRead,
  postMessage,
  startSuiteServer,
} from "./support/index.js";

describe("rooms and history", async () => {
  const server = await startSuiteServer();
  const sender = await createTestMember(server);
  const { rooms } = sender;
  const fillRoom = (conversationId, count) =>
    fillConversation(server, conversationId, { senders: [sender], count });
  const getUnreadCount = async (member, conversationId) =>
    (await getConversation(member, conversationId)).unread_count;

  it("starts with the seven empty rooms in order", async () => {
    const roomList = await getField(sender, "/rooms", "rooms");
    assert.deepEqual(getIds(roomList), ROOM_IDS);
    for (const room of roomList) {
      assertFields(room, {
        title: ROOM_TITLES[room.id],
        last_message: null,
        unread_count: 0,
      });
    }
    assert.deepEqual(
      await sender.requestOrThrow(
        "GET",
        `/conversations/${rooms.main}/messages`
      ),
      { messages: [], has_more: false, revision: 0 }
    );
  });

  it("starts with the bundled resources, served without a token", async () => {
    assert.deepEqual(
      await createTestClient(server).requestOrThrow("GET", "/resources"),
      {
        resources: BUNDLED_RESOURCES,
        support_email: server.env.SUPPORT_EMAIL,
      }
    );
  });

  it("pages back by 50 with no gap while a new message arrives", async () => {
    const rows = await fillRoom(rooms.main, 150);
    const getPage = (before) =>
      sender.requestOrThrow(
        "GET",
        `/conversations/${rooms.main}/messages?before=${before}`
      );
    const pages = [await getPage("")];
    const { revision } = await postMessage(sender);
    while (pages[0].has_more)
      pages.unshift(await getPage(pages[0].messages[0].sequence_number));

    assert.deepEqual(
      pages.map(({ messages }) => messages.length),
      [50, 50, 50]
    );
    assert.deepEqual(
      pages.flatMap(({ messages }) => getIds(messages)),
      getIds(rows)
    );
    assert.deepEqual(
      pages.map((page) => page.revision),
      [revision, revision, revision - 1]
    );
  });

  it("applies limit and refuses invalid paging parameters", async () => {
    const getPage = (query) =>
      sender.request("GET", `/conversations/${rooms.autism}/messages?${query}`);
    const rows = await fillRoom(rooms.autism, 3);
    assert.deepEqual(
      getIds((await getPage("limit=2")).body.messages),
      getIds(rows.slice(1))
    );
    for (const query of [
      "limit=0",
      "limit=51",
      "limit=1.5",
      "before=-1",
      "before=abc",
      "before=1e30",
    ]) {
      assertError(await getPage(query), "invalid_request", {
        field: query.split("=")[0],
      });
    }
  });

  it("counts unread messages from sign-up, without the member's own, up to 100", async () => {
    await fillRoom(rooms.anxiety, 3);
    const reader = await createTestMember(server);
    await reader.sendMessageOrThrow(rooms.anxiety, "Mine");
    assert.equal(await getUnreadCount(reader, rooms.anxiety), 0);
    await fillRoom(rooms.anxiety, 99);
    assert.equal(await getUnreadCount(reader, rooms.anxiety), 99);
    await fillRoom(rooms.anxiety, 30);
    assert.equal(await getUnreadCount(reader, rooms.anxiety), 100);
  });

  it("never moves the read cursor back or past the end", async () => {
    const reader = await createTestMember(server);
    const conversation_id = rooms.ptsd;
    await fillRoom(conversation_id, 5);
    await markRead(reader, { conversation_id, sequence_number: 3 });
    await markRead(reader, { conversation_id, sequence_number: 1 });
    assertFields(await getConversation(reader, conversation_id), {
      unread_count: 2,
      read_sequence_number: 3,
    });
    await markRead(reader, { conversation_id, sequence_number: 1_000_000 });
    await fillRoom(conversation_id, 1);
    assert.equal(await getUnreadCount(reader, conversation_id), 1);
  });

  it("emits conversation:read to the reader's devices only", async () => {
    const reader = await createTestMember(server);
    const readerSocket = await reader.connectSocket();
    const senderSocket = await sender.connectSocket();
    const message = await sender.sendMessageOrThrow(rooms.adhd, "Hello");
    await markRead(reader, message);
    assert.deepEqual(await readerSocket.waitForEvent("conversation:read"), {
      conversation_id: rooms.adhd,
      sequence_number: message.sequence_number,
    });
    await flushEvents(senderSocket);
    assert.deepEqual(senderSocket.getEvents("conversation:read"), []);
  });
});
