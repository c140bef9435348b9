import { useTranslation } from "react-i18next";

import { Tag } from "../base/display/Tag.jsx";
import { REASON_APPEARANCES } from "../safety/reasonAppearances.js";

/** The short name of a report `reason`, with `count` when it is above 1. */
export function ReasonTag({ reason, count = 1 }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation" });
  return (
    <Tag
      {...REASON_APPEARANCES[reason]}
      label={t("reasonTag", { reason: t(`reasons.${reason}`), count })}
    />
  );
}
