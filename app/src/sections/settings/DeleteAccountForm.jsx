import { FORMER_MEMBER, RETENTION_DAYS } from "@porchside/common";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import ImageIcon from "lucide-react-native/icons/image";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  Checkbox,
  ErrorBanner,
  FactList,
  ScrollContent,
  Text,
  TextField,
} from "#components";
import { useDeleteAccountForm } from "#hooks";

import { DataExportRow } from "./DataExportRow.jsx";

const FACT_VALUES = {
  days: RETENTION_DAYS.reportedContentErasure,
  name: FORMER_MEMBER.display_name,
};

/** Explains what deletion erases and retains, and takes the typed confirmation. */
export function DeleteAccountForm({ onCancel }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.deleteAccount",
  });
  const form = useDeleteAccountForm();
  const createFact = (icon, key) => ({ icon, text: t(key, FACT_VALUES) });

  return (
    <ScrollContent>
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {t("headline")}
        </Text>
        <Text color="textMuted">{t("message")}</Text>
        <FactList
          title={t("erased.title")}
          facts={[
            createFact(UserRound, "erased.identity"),
            createFact(ImageIcon, "erased.content"),
          ]}
        />
        <FactList
          title={t("retained.title")}
          facts={[
            createFact(MessagesSquare, "retained.messages"),
            createFact(Ban, "retained.blocks"),
            createFact(Flag, "retained.reports"),
          ]}
        />
      </Card>
      <Card isList>
        <DataExportRow />
      </Card>
      <Card>
        <Checkbox
          label={t("eraseMessages")}
          value={form.eraseMessages}
          onChange={form.setEraseMessages}
        />
        <TextField
          label={t("label")}
          error={form.isMismatch ? t("mismatch") : null}
          value={form.confirmation}
          onChangeText={form.changeConfirmation}
          enterKeyHint="done"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <ErrorBanner error={form.error} />
        <Button
          label={t("submit")}
          variant="danger"
          isBusy={form.isPending}
          onPress={form.submitForm}
        />
        <Button
          label={t("cancel")}
          variant="outline"
          isDisabled={form.isPending}
          onPress={onCancel}
        />
      </Card>
    </ScrollContent>
  );
}
