/** Blocks and unblocks members. Blocked content leaves the device before the refetch. */
export function createBlocks({ api, changeLog, receiver, synchronizer }) {
  async function applyBlockChange(memberId, isBlocked) {
    if (isBlocked) await receiver.receiveBlock(memberId);
    else changeLog.recordUnblock(memberId);
    synchronizer.synchronizeState();
  }

  return {
    applyBlockChange,

    async blockMember(memberId) {
      await api.blocks.blockMember(memberId);
      await applyBlockChange(memberId, true);
    },

    async unblockMember(memberId) {
      await api.blocks.unblockMember(memberId);
      await applyBlockChange(memberId, false);
    },
  };
}
