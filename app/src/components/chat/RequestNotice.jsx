import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { Button, Card, IconTile, Text } from "../base/index.js";

/** The safety note of a thread that the viewer has not answered. Without `onReport`, it offers only Block. */
export function RequestNotice({ isReported, onBlock, onReport }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.request" });
  const buttonProps = {
    variant: "danger",
    isCompact: true,
    style: styles.button,
  };
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={ShieldCheck} tone="info" size={40} />
        <View style={styles.texts}>
          <Text variant="secondary" weight="semibold">
            {t("title")}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("message")}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          {...buttonProps}
          label={t("block")}
          icon={Ban}
          onPress={onBlock}
        />
        {onReport && (
          <Button
            {...buttonProps}
            label={t(isReported ? "reported" : "report")}
            icon={Flag}
            isDisabled={isReported}
            onPress={onReport}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACING.md, marginTop: SPACING.sm },
  summary: { flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
