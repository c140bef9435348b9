import ChevronRight from "lucide-react-native/icons/chevron-right";
import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";
import { formatMonth } from "#utils";

import { Touchable } from "../base/buttons/Touchable.jsx";
import { Avatar } from "../base/display/Avatar.jsx";
import { Icon } from "../base/display/Icon.jsx";
import { Tag } from "../base/display/Tag.jsx";
import { Text } from "../base/display/Text.jsx";
import { Card } from "../base/layout/Card.jsx";

const MAX_FULL_SIZE_NAME_LENGTH = 15;

/** The signed-in `user`: name, join month, role and e-mail address. */
export function AccountCard({ user, onOpenProfile }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.account" });
  const styles = useStyles();
  const isLongName = user.display_name.length > MAX_FULL_SIZE_NAME_LENGTH;
  return (
    <Card>
      <Touchable
        accessibilityHint={t("profileHint")}
        onPress={onOpenProfile}
        style={styles.row}
      >
        <Avatar name={user.display_name} size={56} />
        <View style={styles.texts}>
          <Text
            variant={isLongName ? "body" : "title"}
            weight="semibold"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {user.display_name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("joined", { month: formatMonth(user.created_at) })}
          </Text>
          {user.role === "moderator" && (
            <Tag
              tone="info"
              icon={ShieldCheck}
              label={t("moderator")}
              style={styles.tag}
            />
          )}
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Touchable>
      <View style={[styles.row, styles.email]}>
        <Icon icon={EyeOff} color="accent" size={20} />
        <View style={styles.texts}>
          <Text variant="secondary" weight="medium">
            {user.email}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("emailHint")}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, outline }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
  tag: { alignSelf: "flex-start", marginTop: SPACING.xs },
  email: {
    ...outline,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));
