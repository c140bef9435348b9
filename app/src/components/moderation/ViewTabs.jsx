import { View } from "react-native";

import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from "#styles";

import { Touchable } from "../base/buttons/Touchable.jsx";
import { Text } from "../base/display/Text.jsx";

/** A tab list named `label` that selects one of `tabs`, each `{value, label}`. */
export function ViewTabs({ label, tabs, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.list}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Text
              variant="secondary"
              weight="semibold"
              color={isSelected ? "accent" : "textMuted"}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation, outline }) => ({
  list: {
    ...elevation,
    zIndex: 1,
    flexDirection: "row",
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
  indicator: {
    ...outline,
    position: "absolute",
    inset: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.accentSurface,
  },
}));
