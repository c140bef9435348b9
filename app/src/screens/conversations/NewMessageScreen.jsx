import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { MemberPicker } from "#sections";

/** The NewMessage route. The thread replaces it, so Back returns to Messages. */
export function NewMessageScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.newMessage",
  });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <MemberPicker
        onOpenThread={(conversationId) =>
          navigation.replace("Chat", { conversationId })
        }
      />
    </Screen>
  );
}
