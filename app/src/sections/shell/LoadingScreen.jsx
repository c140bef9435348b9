import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Logo, WaveBackground } from "#components";
import { SPACING, useTheme } from "#styles";

/** Shown while the stored session is read. */
export function LoadingScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "shell" });
  const { colors } = useTheme();
  return (
    <View style={styles.screen}>
      <WaveBackground />
      <Logo size={88} />
      <View accessible role="progressbar" aria-label={t("loading")}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
  },
});
