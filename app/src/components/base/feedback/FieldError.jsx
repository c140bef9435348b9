import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";

import { Icon } from "../display/Icon.jsx";
import { LiveText } from "./LiveText.jsx";

/** The announced error beside a field. Renders nothing without `message`. */
export function FieldError({ message, id }) {
  if (!message) return null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <LiveText id={id} variant="secondary" color="danger" style={styles.text}>
        {message}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
