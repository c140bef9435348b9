import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { Button } from "../base/buttons/Button.jsx";

/** The decisions available for the QueueItem `item`. Each calls `onSelect({decision, item})`. */
export function ReviewButtons({ item, onSelect }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.buttons" });
  const hasAuthor = item.message.sender.id !== null;
  const renderButton = (decision, buttonProps) => (
    <Button
      label={t(decision)}
      isCompact
      onPress={() => onSelect({ decision, item })}
      style={styles.button}
      {...buttonProps}
    />
  );
  return (
    <View style={styles.column}>
      {item.has_self_harm_risk &&
        hasAuthor &&
        renderButton("support", {
          icon: HeartHandshake,
          ...(item.is_support_sent && {
            label: t("supportAgain"),
            variant: "outline",
          }),
        })}
      <View style={styles.row}>
        {renderButton("dismiss", { variant: "outline" })}
        {renderButton("remove", { variant: "danger" })}
        {hasAuthor && renderButton("suspend", { variant: "danger" })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
