import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { Button } from "../buttons/Button.jsx";

/** A radio group named `label`, with `options` of {value, label} side by side. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            icon={isSelected && Check}
            variant={isSelected ? "gradient" : "outline"}
            isCompact
            onPress={() => onChange(option.value)}
            style={styles.segment}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: SPACING.sm },
  segment: { flex: 1 },
});
