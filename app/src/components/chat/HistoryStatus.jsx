import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { createThemedStyles, RADII, SPACING, useTheme } from "#styles";

import { Button } from "../base/index.js";

/** The progress of an older page, or its retry button, positioned over the list. */
export function HistoryStatus({ hasFailed, onRetry }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const styles = useStyles();
  const { colors } = useTheme();
  return hasFailed ? (
    <Button
      label={t("retryOlder")}
      icon={RefreshCw}
      variant="outline"
      isCompact
      onPress={onRetry}
      style={styles.status}
    />
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label={t("loadingOlder")}
      style={[styles.status, styles.spinner]}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  status: {
    ...elevation,
    position: "absolute",
    top: SPACING.sm,
    maxWidth: "94%",
    alignSelf: "center",
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  spinner: { padding: SPACING.sm },
}));
