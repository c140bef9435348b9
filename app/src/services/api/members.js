/** Requests about other members. */
export function createMembersApi(http) {
  return {
    searchMembers: async (query) =>
      (await http.get("/members", { params: { query } })).members,
    getMember: async (memberId) =>
      (await http.get(`/members/${memberId}`)).member,
  };
}
