import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, SPACING } from "#styles";

import { Button } from "../base/buttons/Button.jsx";
import { Text } from "../base/display/Text.jsx";

const COLLAPSED_NOTE_COUNT = 3;

/** The reporters' notes in `reports`. Those after the first three are collapsed. */
export function ReportNotes({ reports }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.queue" });
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const notes = reports.filter(({ note }) => note);
  const overflowCount = notes.length - COLLAPSED_NOTE_COUNT;
  if (notes.length === 0) return null;
  return (
    <View style={styles.list}>
      {(isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT)).map(
        ({ id, note }) => (
          <View key={id} style={styles.note}>
            <Text variant="secondary" color="textMuted">
              “{note}”
            </Text>
          </View>
        )
      )}
      {overflowCount > 0 && (
        <Button
          label={t(isExpanded ? "fewerNotes" : "moreNotes", {
            count: overflowCount,
          })}
          aria-expanded={isExpanded}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.sm },
  note: {
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderColor: colors.divider,
    overflow: "hidden",
  },
  toggle: { alignSelf: "flex-start", marginVertical: -SPACING.sm },
}));
