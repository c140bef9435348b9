import { useIsFocused } from "@react-navigation/native";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Tag } from "#components";
import { useConnectionStatus, useIsOnline } from "#hooks";
import { SPACING } from "#styles";

/** Says that a list may be outdated while the chat connection is down. */
export function ConnectionNotice() {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.connection",
  });
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const status = useConnectionStatus();
  return (
    <View aria-live="polite">
      {status === "reconnecting" && isFocused && (
        <Tag
          tone="warning"
          icon={isOnline ? RefreshCw : WifiOff}
          label={t(isOnline ? "reconnecting" : "offline")}
          style={styles.tag}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: "center", marginTop: SPACING.xs },
});
