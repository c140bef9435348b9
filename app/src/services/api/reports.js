/** Requests that report a message or a conversation. */
export function createReportsApi(http) {
  return {
    reportMessage: (messageId, { reason, note }) =>
      http.post(`/messages/${messageId}/reports`, { reason, note }),
    getReportableConversations: async () =>
      (await http.get("/reportable-conversations")).conversations,
    reportConversation: (conversationId, { reason, note }) =>
      http.post(`/conversations/${conversationId}/reports`, { reason, note }),
  };
}
