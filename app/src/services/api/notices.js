/** Requests about notices from the moderators. */
export function createNoticesApi(http) {
  return {
    getNotices: async () => (await http.get("/me/notices")).notices,
    markNoticeRead: (noticeId) => http.delete(`/me/notices/${noticeId}`),
  };
}
