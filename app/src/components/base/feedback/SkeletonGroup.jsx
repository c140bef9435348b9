import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** A View of Skeleton shapes that assistive technology reads as one progress bar. */
export function SkeletonGroup(props) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  return (
    <View accessible role="progressbar" aria-label={t("loading")} {...props} />
  );
}
