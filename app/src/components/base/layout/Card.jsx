import { Children, Fragment } from "react";
import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

/** A raised surface. With `isList`, it has no padding and divides its rows. */
export function Card({ isList, children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isList && styles.padded, style]} {...props}>
      {isList
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    ...elevation,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.divider,
  },
}));
