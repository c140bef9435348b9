import { StyleSheet, View } from "react-native";

import { RADII, THEMES } from "#styles";

const WIDTH = 52;
const HEIGHT = 64;

function ChatThumbnail({ theme: { colors } }) {
  const received = [styles.bubble, { backgroundColor: colors.divider }];
  const sent = [styles.bubble, styles.sent];
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.background }]}>
      <View style={received} />
      <View style={[sent, { backgroundColor: colors.accentSolid }]} />
      <View style={[received, styles.short]} />
    </View>
  );
}

/** A miniature chat in the theme `name`. "system" is half light and half dark. */
export function ThemePreview({ name }) {
  const isSystem = name === "system";
  return (
    <View aria-hidden style={styles.frame}>
      <ChatThumbnail theme={isSystem ? THEMES.dark : THEMES[name]} />
      {isSystem && (
        <View style={styles.leftHalf}>
          <ChatThumbnail theme={THEMES.light} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.control },
  leftHalf: { position: "absolute", width: WIDTH / 2, overflow: "hidden" },
  thumbnail: {
    width: WIDTH,
    height: HEIGHT,
    justifyContent: "center",
    gap: 6,
    padding: 7,
  },
  bubble: { width: 28, height: 10, borderRadius: 5 },
  sent: { alignSelf: "flex-end" },
  short: { width: 24 },
});
