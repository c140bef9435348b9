import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Text } from "#components";
import { useServices } from "#hooks";

/** The number or address of a `contact` that did not open, with Copy. */
export function ContactFallback({ contact }) {
  const { t } = useTranslation(undefined, { keyPrefix: "crisis.fallback" });
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue() {
    await clipboard.copyText(contact.value);
    setIsCopied(true);
  }

  return (
    <Banner tone="warning" message={t(contact.kind)} isLive>
      <Text
        variant={contact.kind === "link" ? "secondary" : "headline"}
        selectable
      >
        {contact.value}
      </Text>
      <Button
        label={t(isCopied ? "copied" : "copy")}
        icon={isCopied ? Check : Copy}
        variant="outline"
        isCompact
        onPress={copyValue}
      />
    </Banner>
  );
}
