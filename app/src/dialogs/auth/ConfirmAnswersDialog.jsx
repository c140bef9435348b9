import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog, Icon, Text } from "#components";
import { createThemedStyles, RADII, SPACING } from "#styles";
import { formatDate } from "#utils";

function Answer({ icon, label, value }) {
  const styles = useStyles();
  return (
    <View style={styles.answer}>
      <Icon icon={icon} color="accent" />
      <View style={styles.texts}>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        <Text weight="semibold">{value}</Text>
      </View>
    </View>
  );
}

/** Repeats the birth date and the US answer of `fields` before they are final. */
export function ConfirmAnswersDialog({ fields, ...dialogProps }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.agreement" });
  const styles = useStyles();
  return (
    <ConfirmDialog
      title={t("confirmation.title")}
      message={t("confirmation.message")}
      confirmLabel={t("confirmation.confirm")}
      cancelLabel={t("confirmation.cancel")}
      {...dialogProps}
    >
      <View style={styles.answers}>
        <Answer
          icon={CalendarDays}
          label={t("birthDate.label")}
          value={formatDate(fields.birth_date)}
        />
        <Answer
          icon={MapPin}
          label={t("isInUs")}
          value={t(fields.us_confirmed ? "yes" : "no")}
        />
      </View>
    </ConfirmDialog>
  );
}

const useStyles = createThemedStyles(({ colors, outline }) => ({
  answers: {
    ...outline,
    gap: SPACING.md,
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  answer: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  texts: { flex: 1 },
}));
