/** Requests about rooms and direct-message threads. */
export function createConversationsApi(http) {
  return {
    getRooms: async () => (await http.get("/rooms")).rooms,
    getThreads: async () => (await http.get("/conversations")).conversations,
    createThread: async (memberId) =>
      (await http.post("/conversations", { member_id: memberId })).conversation,
    getConversation: async (conversationId) =>
      (await http.get(`/conversations/${conversationId}`)).conversation,
    setReadCursor: (conversationId, sequenceNumber) =>
      http.put(`/conversations/${conversationId}/read-cursor`, {
        sequence_number: sequenceNumber,
      }),
  };
}
