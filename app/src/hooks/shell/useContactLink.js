import { PUBLIC_PAGE_PATHS } from "@porchside/common";
import { useState } from "react";

import { createContactUrl } from "#utils";

import { useServices } from "../runtime/index.js";

/**
 * Opens a contact `{kind, value, keyword?}` in the dialer, messages app or
 * browser. `failedContact` is the latest contact if it did not open.
 */
export function useContactLink() {
  const { apiUrl, links } = useServices();
  const [failedContact, setFailedContact] = useState(null);

  async function openContact(contact) {
    setFailedContact(null);
    try {
      await links.openUrl(createContactUrl(contact));
    } catch {
      setFailedContact(contact);
    }
  }

  /** Opens one of the server's pages. `page` is a key of PUBLIC_PAGE_PATHS. */
  const openPublicPage = (page) =>
    openContact({ kind: "link", value: apiUrl + PUBLIC_PAGE_PATHS[page] });

  return { openContact, openPublicPage, failedContact };
}
