import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { Button } from "../base/buttons/Button.jsx";
import { Tag } from "../base/display/Tag.jsx";
import { Text } from "../base/display/Text.jsx";
import { Card } from "../base/layout/Card.jsx";
import { ReasonTag } from "./ReasonTag.jsx";

/**
 * An audit log entry or a suspension. With a `reason`, a footer shows it beside
 * the optional `statusLabel` and the button of `buttonProps`.
 */
export function RecordCard({
  leading,
  title,
  subtitle,
  reason,
  statusLabel,
  buttonProps,
  children,
}) {
  return (
    <Card role="article" aria-label={title}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
      {Boolean(reason) && (
        <View style={styles.footer}>
          <ReasonTag reason={reason} />
          {Boolean(statusLabel) && <Tag tone="success" label={statusLabel} />}
          {buttonProps && (
            <Button
              variant="outline"
              isCompact
              style={styles.button}
              {...buttonProps}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
  },
  button: { minWidth: 88, marginLeft: "auto" },
});
