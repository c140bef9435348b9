import { useMutation } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "#utils";

import { useRuntime } from "../runtime/index.js";

/** Returns the mutation that hands the member's data to the system share sheet. */
export function useDataExport() {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.export" });
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: async () =>
      services.sharing.shareJsonFile(
        `porchside-data-${dayjs().format("YYYY-MM-DD")}.json`,
        await api.account.exportData()
      ),
    onError(error) {
      showErrorToast(error, (cause) => t("failure", { cause }));
    },
  });
}
