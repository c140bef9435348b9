import { createId } from "../../utils/data/createId.js";
import { ignoreError } from "../../utils/data/tasks.js";

// The only two keys that survive sign-out.
const THEME_KEY = "device.theme";
const INSTALLATION_ID_KEY = "device.installationId";

/** Loads and saves the device preferences and the installation id. */
export function createPreferences({ services, stores, memberStorage }) {
  const { storage } = services;
  const readItem = (key) => storage.getItem(key).catch(ignoreError);
  const writeItem = (key, value) =>
    storage.setItem(key, value).catch(ignoreError);

  return {
    async loadDeviceValues() {
      const [theme, storedId] = await Promise.all(
        [THEME_KEY, INSTALLATION_ID_KEY].map(readItem)
      );
      const installationId = storedId ?? createId();
      stores.device.setState({ installationId });
      if (theme) stores.preferences.setState({ theme });
      if (!storedId) await writeItem(INSTALLATION_ID_KEY, installationId);
    },

    async setPreference(name, value) {
      stores.preferences.setState({ [name]: value });
      const { theme, ...memberPreferences } = stores.preferences.getState();
      await (name === "theme"
        ? writeItem(THEME_KEY, theme)
        : memberStorage
            .writeValue("preferences", memberPreferences)
            .catch(ignoreError));
    },
  };
}
