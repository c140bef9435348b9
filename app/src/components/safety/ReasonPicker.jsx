import { REPORT_REASONS } from "@porchside/common";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SIZES, SPACING } from "#styles";

import { IconTile } from "../base/display/IconTile.jsx";
import { Text } from "../base/display/Text.jsx";
import { RadioRow } from "../base/inputs/RadioRow.jsx";
import { REASON_APPEARANCES } from "./reasonAppearances.js";

/** A radio group of the five report reasons under the visible `label`. */
export function ReasonPicker({ label, value, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.reasons" });
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="secondary" weight="medium" style={styles.label}>
        {label}
      </Text>
      {REPORT_REASONS.map((reason) => (
        <RadioRow
          key={reason}
          title={t(reason)}
          leading={<IconTile {...REASON_APPEARANCES[reason]} size={34} />}
          isSelected={reason === value}
          onPress={() => onChange(reason)}
          style={[styles.row, reason === value && styles.selected]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: SPACING.xs },
  row: {
    minHeight: SIZES.touchTarget,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.accentSurface },
}));
