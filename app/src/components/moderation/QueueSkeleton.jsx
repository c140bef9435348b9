import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "#styles";

import { Skeleton } from "../base/feedback/Skeleton.jsx";
import { Card } from "../base/layout/Card.jsx";

/** The loading state of the report queue. */
export function QueueSkeleton() {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  return (
    <View
      accessible
      role="progressbar"
      tabIndex={0}
      aria-label={t("loading")}
      style={styles.list}
    >
      {[0, 1].map((index) => (
        <Card key={index}>
          <Skeleton width={120} height={24} />
          <Skeleton height={80} radius={RADII.control} />
          <Skeleton width="60%" />
          <Skeleton height={SIZES.touchTarget} radius={RADII.control} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
