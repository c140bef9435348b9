import { MESSAGE_PAGE_SIZE } from "@porchside/common";

/** Requests about messages and reactions. Messages are sent over the socket. */
export function createMessagesApi(http) {
  return {
    getPage: (conversationId, before) =>
      http.get(`/conversations/${conversationId}/messages`, {
        params: { before, limit: MESSAGE_PAGE_SIZE },
      }),
    getMessage: async (messageId) =>
      (await http.get(`/messages/${messageId}`)).message,
    deleteMessage: (messageId) => http.delete(`/messages/${messageId}`),
    addReaction: async (messageId, emoji) =>
      (await http.put(`/messages/${messageId}/reactions/${emoji}`)).message,
    removeReaction: async (messageId, emoji) =>
      (await http.delete(`/messages/${messageId}/reactions/${emoji}`)).message,
  };
}
