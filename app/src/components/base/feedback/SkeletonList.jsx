import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { Card } from "../layout/Card.jsx";
import { Skeleton } from "./Skeleton.jsx";
import { SkeletonGroup } from "./SkeletonGroup.jsx";

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 5, style }) {
  return (
    <SkeletonGroup tabIndex={0} style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width="40%" />
            <Skeleton width="85%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  lines: { flex: 1, gap: SPACING.md },
});
