import { View } from "react-native";

import { ListRow } from "#components";

/** The rows of an action sheet. Each of `actions` is ListRow props, or falsy to omit it. */
export function ActionList({ actions }) {
  return (
    <View>
      {actions.filter(Boolean).map((action) => (
        <ListRow key={action.title} isFlush {...action} />
      ))}
    </View>
  );
}
