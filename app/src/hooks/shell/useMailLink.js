import { showToast } from "#utils";

import { useServices } from "../runtime/useRuntime.js";

/** Returns `openMailApp()`. Without a mail app, it copies `email` and shows `copiedMessage`. */
export function useMailLink(email, copiedMessage) {
  const { clipboard, links } = useServices();
  return async function openMailApp() {
    try {
      await links.openUrl(`mailto:${email}`);
    } catch {
      await clipboard.copyText(email);
      showToast(copiedMessage);
    }
  };
}
