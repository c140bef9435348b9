import { useTranslation } from "react-i18next";

import { Sheet, Text } from "#components";

import { CrisisActions } from "./CrisisActions.jsx";

/** The crisis numbers, above every other overlay. */
export function CrisisSheet({ isOpen, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "crisis.sheet" });
  return (
    <Sheet isOpen={isOpen} layer="crisis" title={t("title")} onClose={onClose}>
      <Text color="textMuted">{t("message")}</Text>
      <CrisisActions />
    </Sheet>
  );
}
