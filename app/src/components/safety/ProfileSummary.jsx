import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "#styles";
import { formatMonth } from "#utils";

import { Avatar } from "../base/display/Avatar.jsx";
import { Tag } from "../base/display/Tag.jsx";
import { Text } from "../base/display/Text.jsx";
import { Skeleton } from "../base/feedback/Skeleton.jsx";
import { SkeletonGroup } from "../base/feedback/SkeletonGroup.jsx";

const AVATAR_SIZE = 80;

/** The avatar, name, join month and role of `member`. */
export function ProfileSummary({ member }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.profile" });
  return (
    <View style={styles.summary}>
      <Avatar name={member.display_name} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text variant="title" align="center">
          {member.display_name}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          {t("joined", { month: formatMonth(member.joined_month) })}
        </Text>
      </View>
      {member.role === "moderator" && (
        <Tag tone="info" icon={ShieldCheck} label={t("moderator")} />
      )}
    </View>
  );
}

/** The loading state of a ProfileSummary and its two buttons. */
export function ProfileSkeleton() {
  return (
    <SkeletonGroup style={styles.summary}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
      <Skeleton width={140} height={23} />
      <Skeleton width={110} />
      <Skeleton width="100%" height={SIZES.button} radius={RADII.control} />
      <Skeleton width="100%" height={SIZES.button} radius={RADII.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: SPACING.md, marginBottom: SPACING.sm },
  texts: { alignSelf: "stretch", gap: SPACING.xs },
});
