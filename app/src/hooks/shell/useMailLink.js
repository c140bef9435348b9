import { useTranslation } from "react-i18next";

import { showToast } from "#utils";

import { useServices } from "../runtime/useRuntime.js";

/** Returns `openMailApp()`. Without a mail app, it copies `email` and shows a toast. */
export function useMailLink(email) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  const { clipboard, links } = useServices();
  return async function openMailApp() {
    try {
      await links.openUrl(`mailto:${email}`);
    } catch {
      await clipboard.copyText(email);
      showToast(t("addressCopied"));
    }
  };
}
