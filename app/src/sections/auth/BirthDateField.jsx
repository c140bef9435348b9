import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldError, Text, TextField } from "#components";
import { SPACING } from "#styles";

const PARTS = [
  { name: "month", pattern: /^\D*(\d{0,2})(.*)/ },
  { name: "day", pattern: /^\D*(\d{0,2})(.*)/ },
  { name: "year", pattern: /^\D*(\d{0,4})/ },
];

// Text beyond a part's digits continues in the next part, so "04171994" and
// "4/17/1994" work typed or pasted, and Tab never skips a part.
function distributeText(value, index, text) {
  const [, digits, remainder] = text.match(PARTS[index].pattern);
  const nextValue = { ...value, [PARTS[index].name]: digits };
  const isOverwritingKey =
    remainder?.length === 1 && value[PARTS[index + 1].name];
  return remainder && !isOverwritingKey
    ? distributeText(nextValue, index + 1, remainder)
    : { nextValue, lastIndex: index };
}

/** Inputs for a `value` of {month, day, year}. `monthRef` receives the first. */
export function BirthDateField({ value, onChange, error, monthRef }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "auth.agreement.birthDate",
  });
  const inputRefs = [monthRef, useRef(null), useRef(null)];

  function handleChange(index, text) {
    const { nextValue, lastIndex } = distributeText(value, index, text);
    onChange(nextValue);
    if (lastIndex !== index) inputRefs[lastIndex].current.focus();
  }

  return (
    <View role="group" aria-label={t("label")} style={styles.group}>
      <Text weight="semibold">{t("label")}</Text>
      <View style={styles.parts}>
        {PARTS.map(({ name }, index) => (
          <TextField
            key={name}
            ref={inputRefs[index]}
            label={t(name)}
            placeholder={t(`placeholders.${name}`)}
            value={value[name]}
            isInvalid={Boolean(error)}
            onChangeText={(text) => handleChange(index, text)}
            inputMode="numeric"
            style={name === "year" ? styles.year : styles.part}
          />
        ))}
      </View>
      <FieldError message={error} />
      {!error && (
        <Text variant="caption" color="textMuted">
          {t("hint")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  parts: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  part: { flex: 3 },
  year: { flex: 4 },
});
