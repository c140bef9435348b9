import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { ListRow, SettingsTile, Spinner } from "#components";
import { useDataExport } from "#hooks";

/** The "Download my data" row. */
export function DataExportRow() {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.export" });
  const { mutate, isPending } = useDataExport();

  function exportData() {
    if (!isPending) mutate();
  }

  return (
    <ListRow
      title={t("title")}
      subtitle={t(isPending ? "busy" : "hint")}
      leading={<SettingsTile icon={Download} tone="blue" />}
      trailing={isPending && <Spinner />}
      aria-busy={isPending}
      onPress={exportData}
    />
  );
}
