import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from "@porchside/common";
import { useState } from "react";
import { TextInput, View } from "react-native";

import { Text } from "#components";
import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  RADII,
  useTheme,
} from "#styles";

// A complete code that is pasted after some typed digits replaces them.
function extractCode(text, previousCode) {
  const digits = normalizeSignInCode(text);
  const isAppendedCode =
    digits.startsWith(previousCode) &&
    digits.length >= previousCode.length + SIGN_IN_CODE_LENGTH;
  const startIndex = isAppendedCode ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}

/** One cell per digit, under one invisible input that takes paste and autofill. */
export function CodeInput({
  label,
  value,
  onChange,
  isInvalid,
  ...inputProps
}) {
  const styles = useStyles();
  const { dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index < value.length && styles.filled,
              isFocused && index === activeIndex && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text
              variant="headline"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={dark ? "dark" : "light"}
        blurOnSubmit={false}

        autoFocus
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: "row", gap: 6 },
  cell: {
    flex: 1,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: colors.accentSurface },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: {
    position: "absolute",
    inset: 0,
    color: colors.transparent,
    opacity: 0.02,
  },
}));
