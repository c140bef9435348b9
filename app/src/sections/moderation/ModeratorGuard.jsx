import ShieldOff from "lucide-react-native/icons/shield-off";
import { useTranslation } from "react-i18next";

import { EmptyState, ScrollContent } from "#components";
import { useCanModerate } from "#hooks";

/** Unmounts `children`, with their overlays, as soon as the user cannot moderate. */
export function ModeratorGuard({ children }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.noAccess" });
  if (useCanModerate()) return children;
  return (
    <ScrollContent>
      <EmptyState
        icon={ShieldOff}
        title={t("title")}
        message={t("message")}
        isLive
      />
    </ScrollContent>
  );
}
