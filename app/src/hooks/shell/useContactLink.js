import { useState } from "react";

import { createContactUrl } from "#utils";

import { useServices } from "../runtime/index.js";

/**
 * Opens a contact `{kind, value, keyword?}` in the dialer, messages app or
 * browser. `failedContact` is the latest contact if it did not open.
 */
export function useContactLink() {
  const { links } = useServices();
  const [failedContact, setFailedContact] = useState(null);

  async function openContact(contact) {
    setFailedContact(null);
    try {
      await links.openUrl(createContactUrl(contact));
    } catch {
      setFailedContact(contact);
    }
  }

  return { openContact, failedContact };
}
