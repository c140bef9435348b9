import { useId } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "#styles";

import { Text } from "../base/display/Text.jsx";
import { SwitchRow } from "../base/inputs/SwitchRow.jsx";
import { Card } from "../base/layout/Card.jsx";
import { SettingsTile } from "./SettingsTile.jsx";

/** One switch with a full-width `description`, followed by `children`. */
export function SwitchCard({ icon, tone, description, children, ...rowProps }) {
  const descriptionId = useId();
  return (
    <Card>
      <SwitchRow
        leading={<SettingsTile icon={icon} tone={tone} />}
        aria-describedby={descriptionId}
        accessibilityHint={description}
        isFlush
        style={styles.row}
        {...rowProps}
      />
      <Text id={descriptionId} variant="secondary" color="textMuted">
        {description}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -SPACING.md } });
