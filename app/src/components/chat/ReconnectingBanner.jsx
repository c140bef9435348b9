import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { Icon, LiveText } from "../base/index.js";

/** The connection notice. It is positioned over the list, so no row moves. */
export function ReconnectingBanner() {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.header" });
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size={16} />
      <LiveText variant="secondary" weight="medium" color="warning">
        {t("reconnecting")}
      </LiveText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  banner: {
    ...elevation,
    position: "absolute",
    top: SPACING.sm,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningSurface,
    pointerEvents: "none",
  },
}));
