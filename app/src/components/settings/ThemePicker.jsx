import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { createThemedStyles, RADII, SPACING, THEMES } from "#styles";

import { Touchable } from "../base/buttons/Touchable.jsx";
import { Icon } from "../base/display/Icon.jsx";
import { Text } from "../base/display/Text.jsx";
import { Card } from "../base/layout/Card.jsx";
import { ThemePreview } from "./ThemePreview.jsx";

const THEME_NAMES = ["system", ...Object.keys(THEMES)];
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

/** A radio group of theme previews. `onChange` receives the theme's name. */
export function ThemePicker({ value, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.theme" });
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? "50%" : "25%";

  function renderOption(name) {
    const isSelected = name === value;
    return (
      <Touchable
        key={name}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(name)}
        style={[styles.option, { width }]}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <ThemePreview name={name} />
          {isSelected && (
            <View style={styles.badge}>
              <Icon icon={Check} color="onAccent" size={12} />
            </View>
          )}
        </View>
        <Text
          variant="caption"
          weight="medium"
          color={isSelected ? "accent" : "textMuted"}
          align="center"
          style={styles.label}
        >
          {t(name)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card role="radiogroup" aria-label={t("label")} style={styles.group}>
      {THEME_NAMES.map(renderOption)}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 0,
    paddingHorizontal: SPACING.sm,
  },
  option: { alignItems: "center", gap: SPACING.sm },
  label: { maxWidth: "100%" },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADII.card,
  },
  selectedRing: { borderColor: colors.accent },
  badge: {
    position: "absolute",
    right: -8,
    bottom: -8,
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSolid,
  },
}));
