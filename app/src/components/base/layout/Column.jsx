import { StyleSheet, View } from "react-native";

import { SIZES } from "#styles";

/** Full width on a phone, and a centered column on a wider window. */
export function Column({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: SIZES.column, alignSelf: "center" },
});
