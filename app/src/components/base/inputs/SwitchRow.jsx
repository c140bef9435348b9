import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withSpring,
} from "react-native-reanimated";

import { createThemedStyles, RADII, SPRING } from "#styles";

import { ListRow } from "../layout/ListRow.jsx";

const THUMB_OFFSET = 20;

/** A ListRow that is a switch. `onChange` receives the next boolean `value`. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_OFFSET : 0, SPRING) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[styles.thumb, value && styles.checkedThumb, offsetStyle]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.pill,
  },
  checkedTrack: {
    borderColor: colors.accentSolid,
    backgroundColor: colors.accentSolid,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.fieldOutline,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
