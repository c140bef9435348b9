import { MEETING_RESOURCE_ID } from "@porchside/common";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ExternalLink from "lucide-react-native/icons/external-link";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Icon, IconTile, Text, Touchable } from "#components";
import { useContactLink } from "#hooks";
import { ContactFallback } from "#sheets";
import { SIZES, SPACING } from "#styles";

const TILE_BY_KIND = {
  phone: { icon: Phone, tone: "blue" },
  sms: { icon: MessageSquareText, tone: "violet" },
  link: { icon: HeartHandshake, tone: "teal" },
  meeting: { icon: Video, tone: "green" },
};
const CRISIS_PHONE_TILE = { icon: Phone, tone: "pink" };

/** One resource. The row opens it, and a second row texts its text number. */
export function ResourceCard({ resource }) {
  const { t } = useTranslation(undefined, { keyPrefix: "resources.card" });
  const { openContact, failedContact } = useContactLink();
  const { label, kind, value, text_keyword: keyword } = resource;
  const contact = { kind, value, keyword };
  const textContact = { kind: "sms", value: resource.text_number, keyword };
  const displayKind = resource.id === MEETING_RESOURCE_ID ? "meeting" : kind;
  const tile =
    resource.group === "crisis" && kind === "phone"
      ? CRISIS_PHONE_TILE
      : TILE_BY_KIND[displayKind];

  const describeAction = (actionKind, target) =>
    t(actionKind === "sms" && keyword ? "smsKeyword" : actionKind, {
      value: target,
      keyword,
    });
  const details = [resource.hours, resource.note].filter(Boolean).join(" · ");
  const textAction = describeAction("sms", textContact.value);

  const summary = (
    <View style={styles.row}>
      <IconTile {...tile} />
      <View style={styles.texts}>
        <Text weight="semibold">{label}</Text>
        <Text
          variant="secondary"
          weight="medium"
          color={value ? "accent" : "textMuted"}
        >
          {value ? describeAction(displayKind, value) : t("noMeeting")}
        </Text>
        {Boolean(details) && (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
      </View>
      {value && (
        <Icon
          icon={kind === "link" ? ExternalLink : ChevronRight}
          color="textMuted"
          size={20}
        />
      )}
    </View>
  );

  return (
    <Card isList>
      {value ? (
        <Touchable onPress={() => openContact(contact)}>{summary}</Touchable>
      ) : (
        summary
      )}
      {textContact.value && (
        <Touchable
          aria-label={t("textName", { action: textAction, label })}
          onPress={() => openContact(textContact)}
          style={styles.row}
        >
          <View style={styles.textIcon}>
            <Icon icon={MessageSquareText} color="accent" size={20} />
          </View>
          <Text
            variant="secondary"
            weight="medium"
            color="accent"
            style={styles.texts}
          >
            {textAction}
          </Text>
          <Icon icon={ChevronRight} color="textMuted" size={20} />
        </Touchable>
      )}
      {failedContact && (
        <View style={styles.fallback}>
          <ContactFallback contact={failedContact} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  // As wide as the tile above it.
  textIcon: { width: 48, alignItems: "center" },
  fallback: { padding: SPACING.md },
});
