import { CRISIS_GUIDANCE, DISCLAIMER } from "@porchside/common";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Banner, Button, Card, Icon, ScrollContent, Text } from "#components";
import { useSession } from "#hooks";
import { SPACING } from "#styles";

import { PolicyLinks } from "./PolicyLinks.jsx";
import { WelcomeArtwork } from "./WelcomeArtwork.jsx";

// A shorter window gets the compact layout, which keeps the button in view.
const MIN_FULL_LAYOUT_HEIGHT = 640;

/** The app's purpose, the not-a-provider notice and the way to sign in. */
export function WelcomeIntroduction({ onStart }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.welcome" });
  const { signOutReason } = useSession();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  return (
    <ScrollContent contentStyle={styles.content}>
      {["expired", "deleted"].includes(signOutReason) && (
        <Banner message={t(signOutReason)} isLive />
      )}
      <View style={[styles.hero, isCompact && styles.compactHero]}>
        <WelcomeArtwork />
        <View style={styles.texts}>
          <Text
            role="heading"
            aria-level={2}
            variant={isCompact ? "headline" : "display"}
            align="center"
          >
            {t("headline")}
          </Text>
          <Text color="textMuted" align="center">
            {t("purpose")}
          </Text>
        </View>
      </View>
      <Card style={styles.notice}>
        <Icon icon={Info} color="accent" />
        <Text
          variant={isCompact ? "caption" : "secondary"}
          color="textMuted"
          style={styles.noticeText}
        >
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
  compactHero: { gap: SPACING.md, paddingBottom: 0 },
  texts: { width: "100%", maxWidth: 300, alignSelf: "center", gap: SPACING.md },
  notice: { flexDirection: "row" },
  noticeText: { flex: 1 },
});
