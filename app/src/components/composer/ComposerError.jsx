import { MAX_PICKED_PHOTO_BYTES, MAX_QUEUED_MESSAGES } from "@porchside/common";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "#utils";

import { Icon, LiveText } from "../base/index.js";
import { ComposerAccessory } from "./ComposerAccessory.jsx";

const BYTES_PER_MEGABYTE = 1_000_000;

/** Explains the `error` of a refused photo or a refused send. */
export function ComposerError({ error, onDismiss }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.errors" });
  return (
    <ComposerAccessory
      tone="warning"
      leading={<Icon icon={CircleAlert} color="warning" />}
      dismissLabel={t("dismiss")}
      onDismiss={onDismiss}
    >
      <LiveText variant="secondary" color="warning">
        {t(error.code, {
          megabytes: MAX_PICKED_PHOTO_BYTES / BYTES_PER_MEGABYTE,
          queueLimit: MAX_QUEUED_MESSAGES,
          defaultValue: getErrorMessage(error),
        })}
      </LiveText>
    </ComposerAccessory>
  );
}
