import { CRISIS_GUIDANCE, DISCLAIMER } from "@porchside/common";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, Button, Card, Icon, ScrollContent, Text } from "#components";
import { useSession } from "#hooks";
import { SPACING } from "#styles";

import { PolicyLinks } from "./PolicyLinks.jsx";
import { WelcomeArtwork } from "./WelcomeArtwork.jsx";

/** The app's purpose, the not-a-provider notice and the way to sign in. */
export function WelcomeIntroduction({ onStart }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.welcome" });
  const { signOutReason } = useSession();
  return (
    <ScrollContent contentStyle={styles.content}>
      {["expired", "deleted"].includes(signOutReason) && (
        <Banner message={t(signOutReason)} isLive />
      )}
      <View style={styles.hero}>
        <WelcomeArtwork />
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="display" align="center">
            {t("headline")}
          </Text>
          <Text color="textMuted" align="center">
            {t("purpose")}
          </Text>
        </View>
      </View>
      <Card style={styles.notice}>
        <Icon icon={Info} color="accent" />
        <Text variant="secondary" color="textMuted" style={styles.noticeText}>
          {DISCLAIMER} {CRISIS_GUIDANCE}
        </Text>
      </Card>
      <View>
        <Button label={t("start")} onPress={onStart} />
        <PolicyLinks />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
  hero: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  texts: { width: "100%", maxWidth: 300, alignSelf: "center", gap: SPACING.md },
  notice: { flexDirection: "row" },
  noticeText: { flex: 1 },
});
