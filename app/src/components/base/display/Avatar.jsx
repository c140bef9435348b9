import { FORMER_MEMBER } from "@porchside/common";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";

import { RADII, selectHue, useTheme } from "#styles";

import { IconTile } from "./IconTile.jsx";
import { Text } from "./Text.jsx";

/** The decorative initial of the display name `name`, on a hue derived from it. */
export function Avatar({ name, size = 48 }) {
  const { tones, outline } = useTheme();
  if (name === FORMER_MEMBER.display_name) {
    return <IconTile icon={UserRound} size={size} isRound />;
  }
  const { surface, foreground } = tones[selectHue(name)];
  const shape = { width: size, height: size, backgroundColor: surface };
  return (
    <View aria-hidden style={[styles.circle, shape, outline]}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: size * 0.42,
          lineHeight: size * 0.6,
        }}
      >
        {name.match(/[a-z\d]/i)?.[0].toUpperCase() ?? name[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
