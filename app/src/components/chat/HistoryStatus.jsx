import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { Spinner } from "../base/feedback/Spinner.jsx";
import { Button } from "../base/index.js";

/** The progress of an older page, or its retry button, positioned over the list. */
export function HistoryStatus({ hasFailed, onRetry }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const styles = useStyles();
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
      <Spinner />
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
