import { StyleSheet, View } from "react-native";

import { SPACING, useTheme } from "#styles";

import { SkeletonGroup } from "../base/feedback/SkeletonGroup.jsx";
import { Skeleton } from "../base/index.js";
import { AVATAR_SIZE } from "./metrics.js";

const BUBBLES = [
  { width: "62%", height: 62 },
  { width: "44%", height: 40 },
  { width: "56%", height: 40, isOwn: true },
  { width: "72%", height: 84 },
  { width: "48%", height: 62, isOwn: true },
  { width: "52%", height: 40 },
];

/** The loading state of the message list. */
export function ChatSkeleton() {
  const { colors, elevation } = useTheme();
  const surface = { ...elevation, backgroundColor: colors.surface };
  return (
    <SkeletonGroup tabIndex={0} style={styles.list}>
      {BUBBLES.map(({ isOwn, ...size }, index) => (
        <View key={index} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && (
            <Skeleton
              width={AVATAR_SIZE}
              height={AVATAR_SIZE}
              style={surface}
            />
          )}
          <Skeleton {...size} style={surface} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: "flex-end",
    gap: SPACING.lg,
    overflow: "hidden",
    padding: SPACING.lg,
  },
  row: { flexDirection: "row", gap: SPACING.sm },
  ownRow: { justifyContent: "flex-end" },
});
