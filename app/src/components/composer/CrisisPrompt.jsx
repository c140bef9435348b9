import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SIZES } from "#styles";

import { Icon, LiveText, Text, Touchable } from "../base/index.js";
import { ComposerAccessory } from "./ComposerAccessory.jsx";

/** The dismissible offer of 988 above the composer. */
export function CrisisPrompt({ onPress, onDismiss }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "composer.crisisPrompt",
  });
  return (
    <ComposerAccessory
      tone="info"
      leading={<Icon icon={HeartHandshake} color="info" />}
      dismissLabel={t("dismiss")}
      onDismiss={onDismiss}
    >
      <Touchable
        aria-label={`${t("title")} ${t("action")}`}
        onPress={onPress}
        style={styles.button}
      >
        <Text variant="secondary">{t("title")}</Text>
        <LiveText
          variant="secondary"
          weight="semibold"
          color="info"
          style={styles.action}
        >
          {t("action")}
        </LiveText>
      </Touchable>
    </ComposerAccessory>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  action: { textDecorationLine: "underline" },
});
