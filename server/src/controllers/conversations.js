import { EVENTS } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import {
  findThread,
  findVisibleConversation,
  insertThread,
  selectRooms,
  selectThreads,
} from "../queries/conversations.js";
import { hasBlockBetween } from "../queries/members.js";
import { advanceReadCursor } from "../queries/readCursors.js";
import {
  serializeConversation,
  serializeRoom,
} from "../serializers/conversations.js";
import { assertFound, assertNotSuspended, assertReachable } from "./guards.js";
import { lockMemberPair } from "./locking.js";

export async function listRooms({ pool }, viewer) {
  return { rooms: (await selectRooms(pool, viewer.id)).map(serializeRoom) };
}

export async function listThreads({ pool }, viewer) {
  const rows = await selectThreads(pool, viewer.id);
  return { conversations: rows.map(serializeConversation) };
}

export async function getConversation({ pool }, viewer, { id }) {
  const row = assertFound(await findVisibleConversation(pool, viewer.id, id));
  return { conversation: serializeConversation(row) };
}

function findOrCreateThread({ pool, clock }, viewer, memberId) {
  const memberIds = [viewer.id, memberId];
  return runTransaction(pool, async (transaction) => {
    const [user, recipient] = await lockMemberPair(
      transaction,
      viewer,
      memberId
    );
    const thread = await findThread(transaction, memberIds);
    const hasBlock = await hasBlockBetween(transaction, ...memberIds);
    assertReachable({ recipient, thread, hasBlock });
    if (thread) return thread;
    assertNotSuspended(user, clock.now());
    return insertThread(transaction, memberIds);
  });
}

/** Returns the viewer's thread with `member_id`, created first when there is none. */
export async function openThread(context, viewer, { member_id }) {
  const { pool, rateLimiter } = context;
  const getThread = () => findOrCreateThread(context, viewer, member_id);
  // Counted outside the transaction, which must not wait for a second connection.
  const { id } = (await findThread(pool, [viewer.id, member_id]))
    ? await getThread()
    : await rateLimiter.runCountedAction("threads", viewer.id, getThread);
  return getConversation(context, viewer, { id });
}

export async function markConversationRead(
  { pool, broadcaster },
  viewer,
  { id, sequence_number }
) {
  const cursor = await advanceReadCursor(pool, {
    userId: viewer.id,
    conversationId: id,
    sequenceNumber: sequence_number,
  });
  broadcaster.emitToMembers(
    [viewer.id],
    EVENTS.conversationRead,
    assertFound(cursor)
  );
}
