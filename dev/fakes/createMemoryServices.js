import { io } from "socket.io-client";

import { createAppStateFake } from "./createAppStateFake.js";
import { createEmitter } from "./createEmitter.js";
import { createSystemFakes } from "./createSystemFakes.js";

function createMemoryStorage() {
  const entries = new Map();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) =>
      keys.map((key) => [key, entries.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createMemoryPhotos() {
  // `files` maps each URI to its bytes. A test sets `nextPick` to
  // `{bytes, width, height}`, to an Error, or to null for a canceled picker.
  const photos = {
    files: new Map(),
    nextPick: null,
    async pickPhoto() {
      if (photos.nextPick instanceof Error) throw photos.nextPick;
      if (!photos.nextPick) return null;
      const { bytes, width, height } = photos.nextPick;
      const uri = `${crypto.randomUUID()}.jpg`;
      photos.files.set(uri, bytes);
      return { uri, width, height };
    },
    resolveUri: (uri) => `memory:///${uri}`,
    async createUploadPart(uri) {
      if (!photos.files.has(uri)) {
        throw Object.assign(new Error(`photo ${uri} does not exist`), {
          code: "unreadable_photo",
        });
      }
      return new File([photos.files.get(uri)], uri, { type: "image/jpeg" });
    },
    deletePhoto: async (uri) => void photos.files.delete(uri),
    deleteAllPhotos: async () => photos.files.clear(),
  };
  return photos;
}

/**
 * A complete in-memory `services` for Node and Jest tests. `overrides` replaces
 * single services: pass another instance's `storage`, `tokenStore` and `photos`
 * to simulate a restart. `services.controls` drives and observes the fakes.
 */
export function createMemoryServices(overrides) {
  const networkEmitter = createEmitter();
  const { setAppState, ...appState } = createAppStateFake("active");
  let isOnline = true;

  const { controls, openSystemSettings, ...systemFakes } = createSystemFakes({
    regionCode: "US",
    timeZone: "America/New_York",
    openedUrls: [],
    setOnline(value) {
      isOnline = value;
      networkEmitter.emit(value);
    },
    setAppState,
  });

  return {
    ...systemFakes,
    controls,
    apiUrl: "http://127.0.0.1:0",
    appVersion: "1.0.0",
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    photos: createMemoryPhotos(),
    createSocket: io,
    network: {
      subscribe(listener) {
        listener(isOnline);
        return networkEmitter.subscribe(listener);
      },
    },
    appState,
    links: {
      async openUrl(url) {
        controls.openedUrls.push(url);
      },
      openSystemSettings,
    },
    clipboard: { copyText: async () => {} },
    locale: {
      getRegionCode: () => controls.regionCode,
      getTimeZone: () => controls.timeZone,
    },
    sharing: { shareJsonFile: async () => {} },
    ...overrides,
  };
}
