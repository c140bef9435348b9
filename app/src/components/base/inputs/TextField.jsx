import { countCodePoints } from "@porchside/common";
import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View } from "react-native";

import {
  createThemedStyles,
  FONTS,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from "#styles";

import { Icon } from "../display/Icon.jsx";
import { Text } from "../display/Text.jsx";
import { FieldError } from "../feedback/FieldError.jsx";

/**
 * A labeled TextInput. `characterLimit` shows a code point counter and never
 * truncates. `isInvalid` marks a field whose error is shown elsewhere.
 */
export function TextField({
  label,
  isLabelProminent,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  characterLimit,
  style,
  ...inputProps
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text
          variant={isLabelProminent ? "body" : "secondary"}
          weight={isLabelProminent ? "semibold" : "medium"}
          style={styles.label}
        >
          {label}
        </Text>
        {characterLimit > 0 && (
          <Text
            variant="caption"
            color={length > characterLimit ? "danger" : "textMuted"}
          >
            {t("characterCount", { length, limit: characterLimit })}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textMuted" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={error || hint ? descriptionId : undefined}
          accessibilityHint={error || hint || undefined}
          keyboardAppearance={dark ? "dark" : "light"}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          selectionColor={Platform.select({ ios: colors.accent })}
          // On iOS, a parent follows the caret only if the input does not scroll.
          scrollEnabled={inputProps.rows !== undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            icon && styles.indented,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
      </View>
      <FieldError id={descriptionId} message={error} />
      {Boolean(hint) && !error && (
        <Text id={descriptionId} variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
  box: {
    flexDirection: "row",
    alignItems: "center",

    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The surrounding box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  icon: { position: "absolute", left: 14, pointerEvents: "none" },
  indented: { paddingLeft: 42 },
  multiline: {
    minHeight: 112,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: "top",
  },
}));
