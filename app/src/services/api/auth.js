/** Sign-in and sign-out requests. */
export function createAuthApi(http) {
  return {
    requestCode: (email) => http.post("/auth/code", { email }),
    verifyCode: (email, code) => http.post("/auth/verify", { email, code }),
    signOut: () => http.post("/auth/sign-out"),
  };
}
