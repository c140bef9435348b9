/** Requests about the member's own account. */
export function createAccountApi(http) {
  return {
    getUser: async () => (await http.get("/me")).user,
    updateUser: async (fields) => (await http.patch("/me", fields)).user,
    acceptAgreement: async (fields) =>
      (await http.post("/me/agreement", fields)).user,
    deleteAccount: ({ eraseMessages }) =>
      http.post("/me/deletion", {
        confirmation: "DELETE",
        erase_messages: eraseMessages,
      }),
    exportData: () => http.get("/me/export"),
  };
}
