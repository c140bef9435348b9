import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from "#styles";

import { Icon } from "../display/Icon.jsx";
import { Text } from "../display/Text.jsx";
import { Touchable } from "./Touchable.jsx";

/** The 988 pill, positioned over the space that every Header reserves. */
export function CrisisButton({ onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: "crisis.button" });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const position = {
    top: insets.top + (SIZES.header - SIZES.touchTarget) / 2,
    right: Math.max(0, (width - SIZES.column) / 2) + SPACING.lg,
  };
  return (
    <Touchable
      aria-label={t("name")}
      onPress={onPress}
      style={[styles.button, position]}
    >
      <Icon icon={Phone} color="onCrisis" size={18} />
      <Text
        weight="semibold"
        color="onCrisis"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {t("label")}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, outline }) => ({
  button: {
    ...outline,
    position: "absolute",
    width: SIZES.crisisButton,
    height: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.crisis,
  },
}));
