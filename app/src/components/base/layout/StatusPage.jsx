import { useTranslation } from "react-i18next";

import { EmptyState } from "../feedback/EmptyState.jsx";
import { BaseLayer } from "../overlays/BaseLayer.jsx";
import { Screen } from "./Screen.jsx";
import { ScrollContent } from "./ScrollContent.jsx";

/** An announced EmptyState under the app's name, shown instead of the navigator. */
export function StatusPage({ isHeaderTransparent, ...stateProps }) {
  const { t } = useTranslation(undefined, { keyPrefix: "shell" });
  return (
    <BaseLayer>
      <Screen title={t("appName")} isHeaderTransparent={isHeaderTransparent}>
        <ScrollContent>
          <EmptyState isLive {...stateProps} />
        </ScrollContent>
      </Screen>
    </BaseLayer>
  );
}
