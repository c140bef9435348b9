import { isRefusalCode } from "@porchside/common";

import { isTransientError } from "../../services/api/ApiError.js";
import { createApi } from "../../services/api/index.js";
import { resetMemberStores } from "../../stores/createStores.js";
import { ignoreError } from "../../utils/data/tasks.js";

/**
 * Owns the token and the user. `onOpen(storedValues)` runs before a session
 * becomes visible in the store, and `onClose()` before its data is erased.
 */
export function createSession(context, { onOpen, onClose }) {
  const { services, api, stores, queryClient, memberStorage } = context;
  const { tokenStore } = services;
  const store = stores.session;
  let pendingErasure = Promise.resolve();
  // True from a deletion request with an unknown result until the account is next fetched.
  let isDeletionUnconfirmed = false;

  function eraseDeviceData() {
    pendingErasure = Promise.allSettled([
      memberStorage.eraseValues(),
      tokenStore.deleteToken(),
      services.photos.deleteAllPhotos(),
      services.notifications.dismissNotifications(),
    ]);
    return pendingErasure;
  }

  function saveUser(user) {
    const status = user.agreed_at ? "signed_in" : "agreement_required";
    store.setState({ status, user });
    return memberStorage.writeValue("user", user).catch(ignoreError);
  }

  function openSession(token, storedValues) {
    isDeletionUnconfirmed = false;
    resetMemberStores(stores);
    stores.preferences.setState(storedValues.preferences ?? {});
    store.setState({ token, signOutReason: null });
    memberStorage.open();
    onOpen(storedValues);
    return saveUser(storedValues.user);
  }

  async function closeSession(signOutReason) {
    if (store.getState().user) {
      onClose();
      eraseDeviceData();
      store.setState({
        status: "signed_out",
        user: null,
        token: null,
        signOutReason,
      });
      resetMemberStores(stores);
      queryClient.clear();
    }
    await pendingErasure;
  }

  /** Replaces the signed-in user. Ignores the user of another session. */
  async function setUser(user) {
    if (user.id === store.getState().user?.id) await saveUser(user);
  }

  return {
    setUser,
    expireSession: () =>
      closeSession(isDeletionUnconfirmed ? "deleted" : "expired"),

    /** Opens the stored session without the network, unless `signal` aborts first. */
    async restoreSession(signal) {
      // A failed read gives undefined; an absent token is null.
      const [storedValues, token] = await Promise.all([
        memberStorage.readValues().catch(ignoreError),
        tokenStore.getToken().then((value) => value ?? null, ignoreError),
      ]);
      if (signal.aborted) return;
      if (storedValues?.user && token !== null) {
        await openSession(token ?? null, storedValues);
        return;
      }
      // A token without a user is left by a reinstall or an interrupted sign-out.
      if (storedValues) eraseDeviceData();
      store.setState({ status: "signed_out" });
      await pendingErasure;
    },

    /** Returns the token, reading the keychain again if it was locked at start. */
    async getToken() {
      const { user, token } = store.getState();
      if (user && !token) {
        const storedToken = await tokenStore.getToken();
        if (store.getState().user?.id === user.id) {
          if (storedToken) store.setState({ token: storedToken });
          else await closeSession("expired");
        }
      }
      return store.getState().token;
    },

    async refreshUser() {
      const previousUser = store.getState().user;
      const followsDeletionRequest = isDeletionUnconfirmed;
      const user = await api.account.getUser();
      if (followsDeletionRequest) isDeletionUnconfirmed = false;
      // A user:changed event during the request is newer than the response.
      if (store.getState().user === previousUser) await setUser(user);
    },

    async updateUser(fields) {
      await setUser(await api.account.updateUser(fields));
    },

    async verifyCode(email, code) {
      const { token, user, isNew } = await api.auth.verifyCode(email, code);
      await closeSession(null);
      await memberStorage.eraseValues();
      await tokenStore.setToken(token);
      await openSession(token, { user });
      return { user, isNew };
    },

    async acceptAgreement(fields) {
      try {
        await setUser(await api.account.acceptAgreement(fields));
      } catch (error) {
        if (isRefusalCode(error.code)) await closeSession(error.code);
        throw error;
      }
    },

    /** Erases the device's data without waiting for the server to revoke the token. */
    async signOut() {
      const { token } = store.getState();
      if (token) {
        createApi({ baseUrl: services.apiUrl, getToken: () => token })
          .auth.signOut()
          .catch(ignoreError);
      }
      await closeSession(null);
    },

    async deleteAccount({ eraseMessages }) {
      try {
        await api.account.deleteAccount({ eraseMessages });
      } catch (error) {
        const isUnanswered = isTransientError(error);
        isDeletionUnconfirmed ||= isUnanswered;
        // The revoked socket can end the session before the response arrives or is lost.
        const isRevoked =
          error.code === "session_ended" ||
          (isUnanswered && store.getState().signOutReason === "expired");
        if (!isRevoked) throw error;
        store.setState({ signOutReason: "deleted" });
        return;
      }
      await closeSession("deleted");
    },
  };
}
