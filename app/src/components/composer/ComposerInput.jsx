import { useState } from "react";
import { Platform, TextInput, useWindowDimensions, View } from "react-native";

import {
  createThemedStyles,
  RADII,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from "#styles";

import { Text } from "../base/index.js";

const VERTICAL_PADDING = 10;
const LINE_HEIGHT = TYPOGRAPHY.body.lineHeight;
const MIN_STACKED_LINE_COUNT = 3;
const MAX_LINE_COUNT = 5;

const calculateHeight = (lineCount) =>
  lineCount * LINE_HEIGHT + 2 * VERTICAL_PADDING;

/**
 * The growing message field, with its buttons as `children`. In a browser,
 * Enter calls `onSubmit`; a phone's return key breaks the line.
 */
export function ComposerInput({ label, value, onSubmit, children, ...props }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  // The buttons stack beside a long text. That widens the field and can unwrap
  // the text, so the value that stacked them must not unstack them.
  const [stackedValue, setStackedValue] = useState(null);
  const isStacked = stackedValue !== null;
  if (isStacked && !value) setStackedValue(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const lineCount = Math.round(
      (layout.height - 2 * VERTICAL_PADDING) / (LINE_HEIGHT * fontScale)
    );
    if (lineCount >= MIN_STACKED_LINE_COUNT) setStackedValue(value);
    else if (lineCount === 1 && value !== stackedValue) setStackedValue(null);
  }

  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <View onLayout={handleLayout} style={styles.field}>
        {/* The placeholder of a multiline TextInput wraps instead of truncating. */}
        {!value && (
          <Text
            aria-hidden
            color="textMuted"
            numberOfLines={1}
            style={styles.placeholder}
          >
            {label}
          </Text>
        )}
        <TextInput
          multiline
          aria-label={label}
          value={value}
          autoComplete="off"
          keyboardAppearance={dark ? "dark" : "light"}
          cursorColor={colors.accent}
          selectionColor={Platform.select({ ios: colors.accent })}
          onKeyPress={Platform.select({ web: handleKeyPress })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            !value && { height: calculateHeight(fontScale) },
          ]}
          {...props}
        />
      </View>
      <View style={isStacked ? styles.buttonColumn : styles.buttonRow}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    padding: 2,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.dialog,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  field: { flex: 1, alignSelf: "center" },
  buttonRow: { flexDirection: "row" },
  buttonColumn: { alignSelf: "stretch", justifyContent: "space-between" },
  placeholder: {
    position: "absolute",
    top: VERTICAL_PADDING,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
  input: {
    ...TYPOGRAPHY.body,
    maxHeight: calculateHeight(MAX_LINE_COUNT),
    paddingHorizontal: 0,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    color: colors.text,
    textAlignVertical: "top",
    // A native multiline input fits its text by default; a textarea needs this.
    fieldSizing: "content",
    // The surrounding box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
