import { StyleSheet } from "react-native";

import { RADII, SIZES, SPACING } from "#styles";

import { Skeleton } from "../base/feedback/Skeleton.jsx";
import { SkeletonGroup } from "../base/feedback/SkeletonGroup.jsx";
import { Card } from "../base/layout/Card.jsx";

/** The loading state of the report queue. */
export function QueueSkeleton() {
  return (
    <SkeletonGroup tabIndex={0} style={styles.list}>
      {[0, 1].map((index) => (
        <Card key={index}>
          <Skeleton width={120} height={24} />
          <Skeleton height={80} radius={RADII.control} />
          <Skeleton width="60%" />
          <Skeleton height={SIZES.touchTarget} radius={RADII.control} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
