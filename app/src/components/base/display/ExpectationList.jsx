import { COMMUNITY_EXPECTATIONS } from "@porchside/common";
import Ban from "lucide-react-native/icons/ban";
import Heart from "lucide-react-native/icons/heart";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import MapPin from "lucide-react-native/icons/map-pin";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { IconTile } from "./IconTile.jsx";
import { Text } from "./Text.jsx";

const TILE_BY_ID = {
  kindness: { icon: Heart, tone: "pink" },
  experience: { icon: MessagesSquare, tone: "violet" },
  safety: { icon: ShieldCheck, tone: "teal" },
  privacy: { icon: LockKeyhole, tone: "blue" },
  content: { icon: Ban, tone: "coral" },
  eligibility: { icon: MapPin, tone: "amber" },
  moderation: { icon: Users, tone: "green" },
};

/** The community expectations, for a Card or Sheet. Focusable, so arrow keys scroll it. */
export function ExpectationList() {
  return (
    <View role="list" tabIndex={0} style={styles.list}>
      {COMMUNITY_EXPECTATIONS.map(({ id, title, body }) => (
        <View key={id} role="listitem" style={styles.item}>
          <IconTile {...TILE_BY_ID[id]} size={40} />
          <View style={styles.texts}>
            <Text weight="semibold">{title}</Text>
            <Text variant="secondary" color="textMuted">
              {body}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 20, paddingVertical: SPACING.xs },
  item: { flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
