import { useTranslation } from "react-i18next";

import { Button, ExpectationList, Sheet } from "#components";

/** The community expectations during sign-up, with a button to agree. */
export function ExpectationsSheet({ isOpen, onAgree, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.expectations" });
  return (
    <Sheet
      isOpen={isOpen}
      title={t("title")}
      onClose={onClose}
      footer={<Button label={t("agree")} onPress={onAgree} />}
    >
      <ExpectationList />
    </Sheet>
  );
}
