import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Logo, Spinner, WaveBackground } from "#components";
import { SPACING } from "#styles";

/** Shown while the stored session is read. */
export function LoadingScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "shell" });
  return (
    <View style={styles.screen}>
      <WaveBackground />
      <Logo size={88} />
      <View accessible role="progressbar" aria-label={t("loading")}>
        <Spinner />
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
