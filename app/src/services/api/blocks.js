/** Requests about the member's block list. */
export function createBlocksApi(http) {
  return {
    getBlockedMembers: async () => (await http.get("/blocks")).members,
    blockMember: (memberId) => http.put(`/blocks/${memberId}`),
    unblockMember: (memberId) => http.delete(`/blocks/${memberId}`),
  };
}
