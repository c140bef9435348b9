import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from "#styles";

import { Logo } from "../artwork/Logo.jsx";
import { IconButton } from "../buttons/IconButton.jsx";
import { Touchable } from "../buttons/Touchable.jsx";
import { Text } from "../display/Text.jsx";

// The window width that a full-size title needs for each of its characters.
const WIDTH_PER_TITLE_CHARACTER = 24;

/**
 * The rounded header. Its right padding reserves the 988 button's space. With
 * `onTitlePress`, a button named `titleActionLabel` covers the titles.
 */
export function Header({
  title,
  subtitle,
  onBack,
  onTitlePress,
  titleActionLabel,
  isTransparent,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLongTitle = title.length * WIDTH_PER_TITLE_CHARACTER > width;
  return (
    <View
      style={[!isTransparent && styles.surface, { paddingTop: insets.top }]}
    >
      <View style={styles.row}>
        {onBack ? (
          <IconButton icon={ChevronLeft} label={t("back")} onPress={onBack} />
        ) : (
          <View style={styles.logo}>
            <Logo />
          </View>
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            // A second line would split a display name.
            numberOfLines={subtitle || !title.includes(" ") ? 1 : 2}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={isLongTitle && styles.longTitle}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
          {onTitlePress && (
            <Touchable
              aria-label={titleActionLabel}
              onPress={onTitlePress}
              style={styles.titleButton}
            >
              {({ pressed }) =>
                pressed && <View style={styles.pressedOverlay} />
              }
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  surface: {
    ...elevation,
    zIndex: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: colors.surface,
  },
  row: {
    height: SIZES.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 6,
    paddingRight: SIZES.crisisButton + SPACING.lg + SPACING.xs,
  },
  logo: { paddingHorizontal: 10 },
  titles: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: "center" },
  titleButton: { position: "absolute", inset: 0, borderRadius: RADII.control },
  pressedOverlay: { flex: 1, opacity: 0.5, backgroundColor: colors.surface },
  longTitle: { fontSize: 17, lineHeight: 22 },
}));
