import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatMonth } from "#utils";

import { Text } from "../base/display/Text.jsx";

/** The join month and earlier sanctions of the author of a QueueItem. */
export function AuthorRecord({ item: { author, message }, style }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.author" });
  const sanctions = [
    author.is_suspended && t("suspended"),
    author.removal_count > 0 && t("removals", { count: author.removal_count }),
    author.suspension_count > 0 &&
      t("suspensions", { count: author.suspension_count }),
  ].filter(Boolean);
  return (
    <View style={style}>
      <Text variant="caption" color="textMuted">
        {message.sender.id
          ? t("joined", { month: formatMonth(author.joined_month) })
          : t("deleted")}
      </Text>
      {sanctions.length > 0 ? (
        <Text variant="caption" weight="semibold" color="warning">
          {sanctions.join(" · ")}
        </Text>
      ) : (
        <Text variant="caption" color="textMuted">
          {t("noSanctions")}
        </Text>
      )}
    </View>
  );
}
