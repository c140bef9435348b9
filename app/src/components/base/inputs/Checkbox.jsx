import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { createThemedStyles, SIZES, SPACING } from "#styles";

import { Touchable } from "../buttons/Touchable.jsx";
import { Icon } from "../display/Icon.jsx";
import { Text } from "../display/Text.jsx";
import { FieldError } from "../feedback/FieldError.jsx";

/** A labeled checkbox. `onChange` receives the next boolean `value`. */
export function Checkbox({ label, value, onChange, error, ...props }) {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
        {...props}
      >
        <View
          style={[
            styles.box,
            Boolean(error) && styles.invalid,
            value && styles.checked,
          ]}
        >
          {value && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.fieldOutline,
    borderRadius: 7,
  },
  invalid: { borderColor: colors.danger },
  checked: {
    borderColor: colors.accentSolid,
    backgroundColor: colors.accentSolid,
  },
  label: { flex: 1 },
}));
