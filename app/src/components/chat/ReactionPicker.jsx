import { REACTION_EMOJIS } from "@porchside/common";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII } from "#styles";

import { Text, Touchable } from "../base/index.js";
import { REACTION_GLYPHS } from "./reactionGlyphs.js";

/** The five reactions as toggle buttons. `selectedEmojis` are the viewer's own. */
export function ReactionPicker({ selectedEmojis, onToggle }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.reactions" });
  const styles = useStyles();
  return (
    <View role="group" aria-label={t("group")} style={styles.picker}>
      {REACTION_EMOJIS.map((emoji) => {
        const isSelected = selectedEmojis.includes(emoji);
        return (
          <Touchable
            key={emoji}
            aria-label={t(emoji)}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onToggle(emoji)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text allowFontScaling={false} style={styles.glyph}>
              {REACTION_GLYPHS[emoji]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flexDirection: "row", justifyContent: "space-between" },
  option: {
    width: "17.5%",
    maxWidth: 58,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
  glyph: { fontSize: 26, lineHeight: 34 },
}));
