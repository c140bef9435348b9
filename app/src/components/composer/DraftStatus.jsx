import { MAX_MESSAGE_LENGTH } from "@porchside/common";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { LiveText, Text } from "../base/index.js";

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH * 0.9;

/** The caption above the input: the sensitive mark, and `length` near the limit. */
export function DraftStatus({ length, isSensitive }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.status" });
  const hasCounter = length >= MIN_COUNTED_LENGTH;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  if (!hasCounter && !isSensitive) return null;
  return (
    <View style={styles.row}>
      {(isTooLong || isSensitive) && (
        <LiveText
          variant="caption"
          weight="medium"
          color={isTooLong ? "danger" : "accent"}
          style={styles.message}
        >
          {t(isTooLong ? "tooLong" : "sensitive")}
        </LiveText>
      )}
      {hasCounter && (
        <Text
          variant="caption"
          weight="medium"
          color={isTooLong ? "danger" : "textMuted"}
          style={styles.counter}
        >
          {t("counter", { length, limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingBottom: 6,
  },
  message: { flexShrink: 1 },
  counter: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
