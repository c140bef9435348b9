import { createStore } from "zustand/vanilla";

/** Returns the zustand stores of one runtime. Only sync/ writes to them. */
export function createStores() {
  return {
    session: createStore(() => ({
      status: "loading",
      user: null,
      token: null,
      signOutReason: null,
    })),
    preferences: createStore(() => ({
      theme: "system",
      concealsPhotos: false,
      isAppLockEnabled: false,
    })),
    device: createStore(() => ({
      platform: null,
      installationId: null,
      isOnline: true,
      isForeground: true,
    })),
    connection: createStore(() => ({ status: "connecting" })),
    messages: createStore(() => ({
      windows: {},
      pendingReactions: {},
      openConversationId: null,
    })),
    sendQueue: createStore(() => ({
      entries: [],
      isRateLimited: false,
    })),
    // Both are keyed by conversation id; readCursors holds only unsent cursors.
    drafts: createStore(() => ({})),
    readCursors: createStore(() => ({})),
  };
}

/** Resets everything in `stores` that belongs to a member, apart from the session. */
export function resetMemberStores(stores) {
  const { connection, messages, sendQueue, drafts, readCursors, preferences } =
    stores;
  for (const store of [connection, messages, sendQueue, drafts, readCursors]) {
    store.setState(store.getInitialState(), true);
  }
  preferences.setState(
    ({ theme }) => ({ ...preferences.getInitialState(), theme }),
    true
  );
}
