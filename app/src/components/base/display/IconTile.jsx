import { StyleSheet, View } from "react-native";

import { useTheme } from "#styles";

/** A decorative lucide `icon` on a tinted square. `tone` is a key of theme.tones. */
export function IconTile({ icon: Glyph, tone = "accent", size = 48, isRound }) {
  const { tones, outline } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (isRound ? 2 : 3),
    backgroundColor: tones[tone].surface,
  };
  return (
    <View aria-hidden style={[styles.tile, shape, outline]}>
      <Glyph color={tones[tone].foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
