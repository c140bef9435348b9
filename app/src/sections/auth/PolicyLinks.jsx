import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "#components";
import { useContactLink } from "#hooks";
import { ContactFallback } from "#sheets";
import { SIZES, SPACING } from "#styles";

/** The age limit, and links to the server's Privacy and Terms pages. */
export function PolicyLinks() {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.welcome" });
  const { openPublicPage, failedContact } = useContactLink();
  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted">
          {t("ageLimit")}
        </Text>
        {["privacy", "terms"].map((page) => (
          <Touchable
            key={page}
            role="link"
            onPress={() => openPublicPage(page)}
            style={styles.link}
          >
            <Text
              variant="caption"
              weight="medium"
              color="accent"
              style={styles.linkText}
            >
              {t(page)}
            </Text>
          </Touchable>
        ))}
      </View>
      {failedContact && <ContactFallback contact={failedContact} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.md,
  },
  link: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
  },
  linkText: { textDecorationLine: "underline" },
});
