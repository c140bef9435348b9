import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";
import { useTranslation } from "react-i18next";

import { Button, Text } from "#components";
import { useContactLink } from "#hooks";

import { ContactFallback } from "./ContactFallback.jsx";

export const LIFELINE_NUMBER = "988";
const EMERGENCY_NUMBER = "911";

/** Call 988, Text 988 and Call 911. The parent sets the gap between them. */
export function CrisisActions() {
  const { t } = useTranslation(undefined, { keyPrefix: "crisis.actions" });
  const { openContact, failedContact } = useContactLink();
  return (
    <>
      {failedContact && <ContactFallback contact={failedContact} />}
      <Button
        label={t("call", { number: LIFELINE_NUMBER })}
        icon={Phone}
        variant="crisis"
        onPress={() => openContact({ kind: "phone", value: LIFELINE_NUMBER })}
      />
      <Button
        label={t("text", { number: LIFELINE_NUMBER })}
        icon={MessageSquareText}
        variant="crisis"
        onPress={() => openContact({ kind: "sms", value: LIFELINE_NUMBER })}
      />
      <Text variant="secondary" color="textMuted">
        {t("emergency")}
      </Text>
      <Button
        label={t("call", { number: EMERGENCY_NUMBER })}
        icon={Siren}
        variant="danger"
        onPress={() => openContact({ kind: "phone", value: EMERGENCY_NUMBER })}
      />
    </>
  );
}
