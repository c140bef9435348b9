import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "#utils";

import { Button } from "../buttons/Button.jsx";
import { EmptyState } from "./EmptyState.jsx";

/** The cause of a failed load, and Retry. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t("loadFailure")}
      message={getErrorMessage(error)}
      isLive
    >
      <Button label={t("retry")} icon={RefreshCw} onPress={onRetry} />
    </EmptyState>
  );
}
