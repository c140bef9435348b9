import { useTranslation } from "react-i18next";

import { Banner, Text } from "#components";
import { useResources } from "#hooks";

/** The server's `message` for a suspended account, and the address for an appeal. */
export function SuspendedSignInBanner({ message }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.code" });
  const { supportEmail } = useResources();
  return (
    <Banner tone="warning" message={message} isLive>
      {Boolean(supportEmail) && (
        <Text variant="secondary" weight="medium" color="warning" selectable>
          {t("appeal", { supportEmail })}
        </Text>
      )}
    </Banner>
  );
}
