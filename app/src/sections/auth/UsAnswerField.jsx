import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, FieldError, SegmentedControl, Text } from "#components";
import { useServices } from "#hooks";
import { SPACING } from "#styles";

/** The "I am in the US" answer, with a notice when the device's region differs. */
export function UsAnswerField({ value, onChange, error }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.agreement" });
  const regionCode = useServices().locale.getRegionCode();
  return (
    <View style={styles.field}>
      <Text weight="semibold">{t("isInUs")}</Text>
      {Boolean(regionCode) && regionCode !== "US" && (
        <Banner tone="warning" icon={MapPin} message={t("regionNotice")} />
      )}
      <SegmentedControl
        label={t("isInUs")}
        options={[
          { value: true, label: t("yes") },
          { value: false, label: t("no") },
        ]}
        value={value}
        onChange={onChange}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
