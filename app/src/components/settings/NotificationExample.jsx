import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { AccentGradient } from "../base/artwork/AccentGradient.jsx";
import { Logo } from "../base/artwork/Logo.jsx";
import { Text } from "../base/display/Text.jsx";

/** A room notification as a lock screen would show it. */
export function NotificationExample({ showsPreview }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.notificationSettings.example",
  });
  const styles = useStyles();
  const variant = showsPreview ? "preview" : "plain";
  return (
    <AccentGradient style={styles.backdrop}>
      <View accessible style={styles.notification}>
        <Logo />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="secondary" weight="semibold">
              {t(`${variant}.title`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t("label")}
            </Text>
          </View>
          <Text variant="secondary">{t(`${variant}.body`)}</Text>
        </View>
      </View>
    </AccentGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { padding: SPACING.md, borderRadius: RADII.card },
  notification: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
