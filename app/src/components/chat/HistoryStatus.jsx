import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { SPACING, useTheme } from "#styles";

import { Button } from "../base/index.js";

const HEIGHT = 60;

/** The top of the message list. Its height is constant, since a change would move the rows. */
export function HistoryStatus({ isComplete, hasFailed, onRetry }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.status, { height: HEIGHT * fontScale }]}>
      {!isComplete && hasFailed && (
        <Button
          label={t("retryOlder")}
          icon={RefreshCw}
          variant="text"
          isCompact
          onPress={onRetry}
        />
      )}
      {!isComplete && !hasFailed && (
        <ActivityIndicator
          aria-label={t("loadingOlder")}
          color={colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the retry button clear of the reconnecting banner.
  status: {
    justifyContent: "center",
    marginTop: 36,
    paddingHorizontal: SPACING.sm,
  },
});
