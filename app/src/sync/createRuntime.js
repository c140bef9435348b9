import { createApi } from "../services/api/index.js";
import { createStores } from "../stores/createStores.js";
import { combineCleanups } from "../utils/data/tasks.js";
import { createConnection } from "./connection/createConnection.js";
import { watchDevice } from "./connection/watchDevice.js";
import { createQueryClient } from "./createQueryClient.js";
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
    onUnauthorized: () => context.session.expire(),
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

  function startMemberSync(storedValues) {
    stopMemberTasks = combineCleanups([
      persistQueries(context, storedValues),
      watchSuspension(context),
      context.connection.start(),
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
    subscribeToEvent,
    pushGateway: context.pushGateway,
    session: context.session,
    setPreference: context.preferences.setPreference,

    /** Resolves when the stored session is restored. Needs no network. */
    async start() {
      const controller = new AbortController();
      stopDeviceTasks = combineCleanups([
        watchDevice(context),
        () => controller.abort(),
      ]);
      await context.preferences.loadDeviceValues();
      await context.session.restore(controller.signal);
    },

    /** Ends all activity and keeps the stored data for the next `start`. */
    async stop() {
      stopDeviceTasks?.();
      stopMemberSync();
      const pendingWrites = memberStorage.flush();
      stores.session.setState(stores.session.getInitialState());
      queryClient.clear();
      await pendingWrites;
    },
  };
}
