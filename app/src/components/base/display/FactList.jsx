import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { Icon } from "./Icon.jsx";
import { Text } from "./Text.jsx";

/** A tinted panel of `facts`, each `{icon, text}`, under an optional `title`. */
export function FactList({ title, facts }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {Boolean(title) && (
        <Text variant="secondary" weight="semibold">
          {title}
        </Text>
      )}
      {facts.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <View style={styles.icon}>
            <Icon icon={icon} color="accent" size={17} />
          </View>
          <Text variant="secondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, outline }) => ({
  panel: {
    ...outline,
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: "row", gap: 10 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
}));
