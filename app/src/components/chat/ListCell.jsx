import { useFlashListContext } from "@shopify/flash-list";
import { View } from "react-native";

/**
 * A FlashList cell that drops a layout event whose `index` no longer exists.
 * FlashList 2.0.2 throws on one, and a block or a catch-up can shorten the list
 * between a layout and its event.
 */
export function ListCell({ index, onLayout, ...props }) {
  const list = useFlashListContext();

  function handleLayout(event) {
    if (list.getRef()?.getLayout(index)) onLayout(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
