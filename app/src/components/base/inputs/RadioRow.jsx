import { View } from "react-native";

import { createThemedStyles, RADII } from "#styles";

import { ListRow } from "../layout/ListRow.jsx";

/** A ListRow that is one option of a parent with role="radiogroup". */
export function RadioRow({ isSelected, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<View style={[styles.ring, isSelected && styles.selected]} />}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.pill,
  },
  selected: { borderWidth: 7, borderColor: colors.accent },
}));
