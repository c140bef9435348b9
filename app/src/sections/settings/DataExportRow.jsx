import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow, SettingsTile } from "#components";
import { useDataExport } from "#hooks";
import { useTheme } from "#styles";

/** The "Download my data" row. */
export function DataExportRow() {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.export" });
  const { colors } = useTheme();
  const { mutate, isPending } = useDataExport();

  function exportData() {
    if (!isPending) mutate();
  }

  return (
    <ListRow
      title={t("title")}
      subtitle={t(isPending ? "busy" : "hint")}
      leading={<SettingsTile icon={Download} tone="blue" />}
      trailing={
        isPending && <ActivityIndicator aria-hidden color={colors.accent} />
      }
      aria-busy={isPending}
      onPress={exportData}
    />
  );
}
