import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SIZES } from "#styles";

import { Banner, Button } from "../base/index.js";

/** Tells an author that their message is hidden; with `isSupportOffered`, offers 988. */
export function ReviewNotice({ isSupportOffered, onOpenCrisisSheet }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.review" });
  return (
    <Banner
      title={t("title")}
      message={t(isSupportOffered ? "supportMessage" : "message")}
      style={styles.notice}
    >
      {isSupportOffered && (
        <Button
          label={t("supportAction")}
          icon={Phone}
          variant="crisis"
          isCompact
          onPress={onOpenCrisisSheet}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: "stretch",
    marginLeft: SIZES.touchTarget,
    marginVertical: 2,
  },
});
