import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { Icon, Text } from "../base/index.js";

/** A small line beneath a bubble: an optional `icon`, `text` and an optional `detail`. */
export function MessageCaption({ icon, text, detail }) {
  return (
    <View style={styles.caption}>
      {icon && <Icon icon={icon} color="textMuted" size={13} />}
      <Text variant="caption" weight={icon && "medium"} color="textMuted">
        {text}
      </Text>
      {detail && (
        <Text variant="caption" color="textMuted" style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.xs,
  },
  detail: { flexShrink: 1 },
});
