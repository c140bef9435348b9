import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII } from "#styles";

import { Icon, Text, Touchable } from "../base/index.js";

/** The button that replaces a sensitive message's content until it is pressed. */
export function SensitiveCover({ onPress, onLongPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.message" });
  return (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.cover}>
      <Icon icon={EyeOff} color="accent" size={20} />
      <View style={styles.texts}>
        <Text weight="semibold" color="accent">
          {t("sensitive")}
        </Text>
        <Text variant="caption" color="textMuted">
          {t("sensitiveHint")}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.card,
    outlineOffset: -2,
  },
  texts: { flexShrink: 1 },
});
