import { API_URL } from "@porchside/app/src/services/device/apiUrl.js";
import { createPhotos } from "@porchside/app/src/services/device/createPhotos.js";
import { createPortableServices } from "@porchside/app/src/services/device/createPortableServices.js";

import { createAppStateFake } from "./createAppStateFake.js";
import { createSystemFakes } from "./createSystemFakes.js";
import { openBrowserFileStore } from "./openBrowserFileStore.js";

const TOKEN_KEY = "porchside-dev:token";

const tokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

async function downloadJsonFile(fileName, data) {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = URL.createObjectURL(
    new Blob([JSON.stringify(data, null, 2)], { type: "application/json" })
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

/**
 * The real services that run in a browser, and fakes of the native-only ones.
 * It reads presets from `globalThis.porchsideDev`, then replaces that global
 * with the fakes' controls. README.md in this directory lists them.
 */
export async function createBrowserServices() {
  const presets = globalThis.porchsideDev;
  const services = createPortableServices(presets?.apiUrl ?? API_URL);
  const fileStore = await openBrowserFileStore();
  const { setAppState, ...appState } = createAppStateFake(
    services.appState.getState()
  );
  services.appState.subscribe(setAppState);

  const { controls, openSystemSettings, ...systemFakes } = createSystemFakes({
    regionCode: services.locale.getRegionCode(),
    ...presets,
    setAppState,
    getPhotoFileNames: fileStore.getFileNames,
  });
  globalThis.porchsideDev = controls;

  return {
    ...services,
    ...systemFakes,
    appState,
    tokenStore,
    links: { ...services.links, openSystemSettings },
    locale: { ...services.locale, getRegionCode: () => controls.regionCode },
    photos: createPhotos(fileStore),
    sharing: { shareJsonFile: downloadJsonFile },
  };
}
