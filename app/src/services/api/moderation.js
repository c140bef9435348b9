/** Moderator requests. `fields` is the request body that docs/api.md describes. */
export function createModerationApi(http) {
  const postAction = (messageId, action, fields) =>
    http.post(`/moderation/messages/${messageId}/${action}`, fields);

  return {
    getQueue: () => http.get("/moderation/reports"),
    getContext: async (messageId) =>
      (await http.get(`/moderation/messages/${messageId}/context`)).messages,
    dismissReports: (messageId) => postAction(messageId, "dismiss"),
    removeMessage: (messageId, fields) =>
      postAction(messageId, "remove", fields),
    suspendAuthor: (messageId, fields) =>
      postAction(messageId, "suspend-author", fields),
    sendSupport: (messageId, body) =>
      postAction(messageId, "support", { body }),
    getActions: (before) =>
      http.get("/moderation/actions", { params: { before } }),
    undoAction: (actionId) => http.post(`/moderation/actions/${actionId}/undo`),
    getSuspensions: async () =>
      (await http.get("/moderation/suspensions")).suspensions,
    liftSuspension: (memberId) =>
      http.delete(`/moderation/suspensions/${memberId}`),
  };
}
