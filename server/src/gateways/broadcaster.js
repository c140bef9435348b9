const COMMITTED_RANGE_EVENT = "messages:committed";

/**
 * Emits events to connected members. Each socket is in two Socket.IO rooms,
 * named by its user id and its session id. An `audience` is
 * `{member_ids, excluded_ids}`, where null `member_ids` means every member.
 */
export function createBroadcaster(io) {
  function emitWithOperator(
    operator,
    { member_ids, excluded_ids = [] },
    event,
    payload
  ) {
    // Socket.IO treats an empty room list as "everyone".
    if (member_ids?.length === 0) return;
    operator
      .to(member_ids ?? [])
      .except(excluded_ids)
      .emit(event, payload);
  }

  return {
    emitToAudience(audience, event, payload) {
      emitWithOperator(io, audience, event, payload);
    },
    /** Reaches only the sockets of this process. */
    emitToLocalAudience(audience, event, payload) {
      emitWithOperator(io.local, audience, event, payload);
    },
    emitToMembers(memberIds, event, payload) {
      emitWithOperator(io, { member_ids: memberIds }, event, payload);
    },
    disconnectSockets(userOrSessionId) {
      // The local call does not wait for NOTIFY.
      io.local.in(userOrSessionId).disconnectSockets(true);
      io.in(userOrSessionId).disconnectSockets(true);
    },
    publishCommittedRange(range) {
      io.serverSideEmit(COMMITTED_RANGE_EVENT, range);
    },
    subscribeToCommittedRanges(listener) {
      io.on(COMMITTED_RANGE_EVENT, listener);
    },
  };
}
