import Eraser from "lucide-react-native/icons/eraser";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileLock from "lucide-react-native/icons/file-lock";
import FileText from "lucide-react-native/icons/file-text";
import HandHelping from "lucide-react-native/icons/hand-helping";
import Mail from "lucide-react-native/icons/mail";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { Card, Icon, ListRow, SettingsTile } from "#components";
import { useContactLink, useMailLink, useResources } from "#hooks";
import { ContactFallback } from "#sheets";

const ICON_BY_PAGE = {
  contact: HandHelping,
  privacy: FileLock,
  terms: FileText,
  childSafety: ShieldCheck,
  deleteAccount: Eraser,
};

function LinkRow({ icon, ...rowProps }) {
  return (
    <ListRow
      role="link"
      leading={<SettingsTile icon={icon} />}
      trailing={<Icon icon={ExternalLink} color="textMuted" size={18} />}
      {...rowProps}
    />
  );
}

/** Links to the support address and to the server's public pages. */
export function AboutLinks() {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.about" });
  const { supportEmail } = useResources();
  const { openPublicPage, failedContact } = useContactLink();
  const emailSupport = useMailLink(supportEmail);

  return (
    <>
      <Card isList>
        {Boolean(supportEmail) && (
          <LinkRow
            icon={Mail}
            title={t("support")}
            subtitle={supportEmail}
            onPress={emailSupport}
          />
        )}
        {Object.entries(ICON_BY_PAGE).map(([page, icon]) => (
          <LinkRow
            key={page}
            icon={icon}
            title={t(`pages.${page}`)}
            onPress={() => openPublicPage(page)}
          />
        ))}
      </Card>
      {failedContact && <ContactFallback contact={failedContact} />}
    </>
  );
}
