import { StyleSheet, View } from "react-native";

import { IconTile, Text } from "#components";
import { SPACING } from "#styles";

/** The icon, title and explanation at the top of a sign-in card. */
export function StepHeading({ icon, title, children }) {
  return (
    <View style={styles.heading}>
      <View style={styles.icon}>
        <IconTile icon={icon} size={56} isRound />
      </View>
      <Text role="heading" aria-level={2} variant="headline" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  icon: { alignSelf: "center", marginBottom: SPACING.xs },
});
