import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RADII, SPACING } from "#styles";

import { Spinner } from "../base/feedback/Spinner.jsx";
import { LiveText, Text } from "../base/index.js";
import { ComposerAccessory } from "./ComposerAccessory.jsx";

const THUMBNAIL_SIZE = 56;

/** The draft's photo at `uri` with Remove, or progress while `uri` is null. */
export function DraftPhoto({ uri, onRemove }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.photo" });
  if (!uri) {
    return (
      <ComposerAccessory leading={<Spinner style={styles.thumbnail} />}>
        <Text variant="secondary" color="textMuted">
          {t("preparing")}
        </Text>
      </ComposerAccessory>
    );
  }
  return (
    <ComposerAccessory
      leading={
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="none"
          style={styles.thumbnail}
        />
      }
      dismissLabel={t("remove")}
      onDismiss={onRemove}
    >
      <LiveText variant="secondary" weight="semibold" color="accent">
        {t("title")}
      </LiveText>
      <Text variant="secondary" color="textMuted">
        {t("hint")}
      </Text>
    </ComposerAccessory>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginLeft: -SPACING.xs,
    borderRadius: RADII.control,
  },
});
