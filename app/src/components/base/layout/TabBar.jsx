import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  RADII,
  SPACING,
} from "#styles";

import { Touchable } from "../buttons/Touchable.jsx";
import { CountBadge } from "../display/CountBadge.jsx";
import { Icon } from "../display/Icon.jsx";
import { Text } from "../display/Text.jsx";
import { Column } from "./Column.jsx";

/** The `tabBar` of a bottom tab navigator. `tabBarIcon` is a lucide icon. */
export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { options } = descriptors[route.key];
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "textMuted";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={options.tabBarAccessibilityLabel}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Icon icon={options.tabBarIcon} color={color} />
              <CountBadge count={options.tabBarBadge} style={styles.badge} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.label}
            >
              {options.title}
            </Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, elevation, outline }) => ({
  bar: {
    ...elevation,
    flexDirection: "row",
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.header,
  },
  indicator: {
    width: 54,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
  selected: { ...outline, backgroundColor: colors.accentSurface },
  badge: { position: "absolute", top: -6, left: 30 },
  label: { letterSpacing: -0.2 },
}));
