import { EVENTS } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import {
  deleteBlock,
  findMemberProfile,
  insertBlock,
  selectBlockedMembers,
  selectMembersByName,
} from "../queries/members.js";
import { assertFound } from "./guards.js";
import { lockMemberPair } from "./locking.js";

export async function searchMembers({ pool }, viewer, { query }) {
  return {
    members: query ? await selectMembersByName(pool, viewer.id, query) : [],
  };
}

export async function getMember({ pool }, viewer, { id }) {
  return { member: assertFound(await findMemberProfile(pool, viewer.id, id)) };
}

export async function listBlockedMembers({ pool }, viewer) {
  return { members: await selectBlockedMembers(pool, viewer.id) };
}

async function setBlock(
  { pool, clock, broadcaster },
  viewer,
  memberId,
  isBlocked
) {
  await runTransaction(pool, async (transaction) => {
    const [, member] = await lockMemberPair(transaction, viewer, memberId);
    // Changing the block would show which "Former member" posts belong to memberId.
    if (member.status === "deleted") return;
    const writeBlock = isBlocked ? insertBlock : deleteBlock;
    await writeBlock(transaction, {
      blockerId: viewer.id,
      blockedId: memberId,
      now: clock.now(),
    });
  });
  broadcaster.emitToMembers([viewer.id], EVENTS.blocksChanged, {
    member_id: memberId,
    is_blocked: isBlocked,
  });
}

export function blockMember(context, viewer, { member_id }) {
  return setBlock(context, viewer, member_id, true);
}

export function unblockMember(context, viewer, { member_id }) {
  return setBlock(context, viewer, member_id, false);
}
