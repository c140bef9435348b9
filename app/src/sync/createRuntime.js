import { createApi } from "../services/api/index.js";
import { createStores } from "../stores/createStores.js";
import { combineCleanups } from "../utils/data/tasks.js";
import { createConnection } from "./connection/createConnection.js";
import { watchDevice } from "./connection/watchDevice.js";
import { createLists } from "./conversations/createLists.js";
import { createReadCursors } from "./conversations/createReadCursors.js";
import { createUnsentThreads } from "./conversations/createUnsentThreads.js";
import { createBlocks } from "./createBlocks.js";
import { createQueryClient } from "./createQueryClient.js";
import { createSynchronizer } from "./createSynchronizer.js";
import { handleServerEvents } from "./handleServerEvents.js";
import { createChangeLog } from "./messages/createChangeLog.js";
import { createHistory } from "./messages/createHistory.js";
import { createMessageActions } from "./messages/createMessageActions.js";
import { createQuotes } from "./messages/createQuotes.js";
import { createReceiver } from "./messages/createReceiver.js";
import { createWindowCache } from "./messages/createWindowCache.js";
import { createDrafts } from "./sending/createDrafts.js";
import { createSendQueue } from "./sending/createSendQueue.js";
import { deleteUnusedPhotos } from "./sending/deleteUnusedPhotos.js";
import { createSession } from "./session/createSession.js";
import { watchSuspension } from "./session/watchSuspension.js";
import { createMemberStorage } from "./storage/createMemberStorage.js";
import { createPreferences } from "./storage/createPreferences.js";
import { persistQueries } from "./storage/persistQueries.js";

/** Composes the app's state and synchronization from the device `services`. */
export function createRuntime(services) {
  const stores = createStores();
  const queryClient = createQueryClient();
  const memberStorage = createMemberStorage(services.storage);
  const api = createApi({
    baseUrl: services.apiUrl,
    getToken: () => context.session.getToken(),
    onUnauthorized: () => context.session.expireSession(),
  });
  let stopMemberTasks = null;
  let stopDeviceTasks = null;

  // Each module receives the modules that are created before it.
  const context = { services, api, stores, queryClient, memberStorage };
  context.preferences = createPreferences(context);
  context.session = createSession(context, {
    onOpen: startMemberSync,
    onClose: stopMemberSync,
  });
  context.connection = createConnection(context);
  const { subscribeToEvent } = context.connection;
  context.pushGateway = services.createPushGateway({ api, subscribeToEvent });
  context.changeLog = createChangeLog(context);
  context.windowCache = createWindowCache(context);
  context.quotes = createQuotes(context);
  context.unsentThreads = createUnsentThreads(context);
  context.lists = createLists(context);
  context.readCursors = createReadCursors(context);
  context.sendQueue = createSendQueue(context, (message) =>
    context.receiver.receiveMessage(message)
  );
  context.drafts = createDrafts(context);
  context.receiver = createReceiver(context);
  context.history = createHistory(context);
  context.synchronizer = createSynchronizer(context);
  context.blocks = createBlocks(context);

  function startMemberSync(storedValues) {
    context.windowCache.restoreWindows(storedValues);
    context.drafts.restoreDrafts(storedValues);
    stopMemberTasks = combineCleanups([
      persistQueries(context, storedValues),
      context.readCursors.start(storedValues),
      context.sendQueue.start(storedValues),
      deleteUnusedPhotos(context),
      watchSuspension(context),
      handleServerEvents(context),
      context.synchronizer.start(),
      context.connection.start(),
      context.lists.start(),
      context.changeLog.clearChanges,
    ]);
  }

  function stopMemberSync() {
    stopMemberTasks?.();
    stopMemberTasks = null;
  }

  return {
    services,
    api,
    queryClient,
    stores,
    pushGateway: context.pushGateway,
    session: context.session,
    setPreference: context.preferences.setPreference,
    synchronizeState: context.synchronizer.synchronizeState,
    sendQueue: context.sendQueue,
    drafts: context.drafts,
    blocks: context.blocks,
    conversations: {
      openConversation: context.synchronizer.openConversation,
      findConversation: context.lists.findConversation,
      markRead: context.readCursors.markRead,
    },
    messages: {
      ...context.history,
      ...createMessageActions(context),
      loadQuote: context.quotes.loadQuote,
    },

    /** Restores the stored session without the network. `platform` is that of the push token. */
    async start(platform) {
      stores.device.setState({ platform });
      const controller = new AbortController();
      stopDeviceTasks = combineCleanups([
        watchDevice(context),
        () => controller.abort(),
      ]);
      await context.preferences.loadDeviceValues();
      await context.session.restoreSession(controller.signal);
    },

    /** Ends all activity and keeps the stored data for the next `start`. */
    async stop() {
      stopDeviceTasks?.();
      stopMemberSync();
      const pendingWrites = memberStorage.close();
      stores.session.setState(stores.session.getInitialState());
      queryClient.clear();
      await pendingWrites;
    },
  };
}
