import { useNavigationState } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

/** Hides an unselected tab, which a browser would keep visible and focusable. */
export function TabScene({ route, children }) {
  const isSelected = useNavigationState(
    (state) => state.routes[state.index].key === route.key
  );
  return (
    <View
      inert={!isSelected}
      collapsable={false}
      style={[styles.scene, !isSelected && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { opacity: 0 },
});
