import { REACTION_EMOJIS } from "@porchside/common";
import SmilePlus from "lucide-react-native/icons/smile-plus";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { createThemedStyles, RADII, SIZES, SPACING, SPRING } from "#styles";

import { Icon, Text, Touchable } from "../base/index.js";
import { REACTION_GLYPHS } from "./reactionGlyphs.js";

const PULSE_SCALE = 1.16;
const PULSE_TIMING = { duration: 110 };

function ReactionChip({ emoji, count, initialCount, isSelected, ...props }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.reactions" });
  const styles = useStyles();
  const previousCountRef = useRef(initialCount);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (count === previousCountRef.current) return;
    previousCountRef.current = count;
    scale.set(
      withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withSpring(1, SPRING))
    );
  }, [count, scale]);

  return (
    <Touchable
      aria-label={t("chip", { name: t(emoji), count })}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={styles.target}
      {...props}
    >
      <Animated.View
        style={[styles.chip, isSelected && styles.selected, pulseStyle]}
      >
        <Text variant="secondary">{REACTION_GLYPHS[emoji]}</Text>
        <Text
          variant="caption"
          weight="semibold"
          color={isSelected ? "accent" : "textMuted"}
        >
          {count}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

/**
 * The reaction chips of `message`. A chip pulses when its count changes after
 * the bar mounts, so give the bar the message id as its `key`.
 */
export function ReactionBar({ message, canReact, onToggle, onAdd }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.reactions" });
  const styles = useStyles();
  const counts = message.reaction_counts;
  const [initialCounts] = useState(counts);
  const emojis = REACTION_EMOJIS.filter((emoji) => counts[emoji] > 0);
  if (emojis.length === 0) return null;
  return (
    <View style={styles.bar}>
      {emojis.map((emoji) => (
        <ReactionChip
          key={emoji}
          emoji={emoji}
          count={counts[emoji]}
          initialCount={initialCounts[emoji]}
          isSelected={message.viewer_reactions.includes(emoji)}
          disabled={!canReact}
          onPress={() => onToggle(emoji)}
        />
      ))}
      {canReact && emojis.length < REACTION_EMOJIS.length && (
        <Touchable aria-label={t("add")} onPress={onAdd} style={styles.target}>
          <View style={styles.chip}>
            <Icon icon={SmilePlus} color="textMuted" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isHighContrast }) => ({
  // The touch targets are taller than the chips that they hold.
  bar: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xs,
    marginTop: -5,
  },
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  chip: {
    minHeight: 30,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: isHighContrast ? 3 : 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
