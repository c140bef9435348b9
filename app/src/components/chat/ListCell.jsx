import { useFlashListContext } from "@shopify/flash-list";
import { useLayoutEffect } from "react";
import { View } from "react-native";
import { setReadingOrder } from "#utils";

/** A FlashList cell that is read in `index` order, which recycling makes differ from the tree's. */
export function ListCell({ ref, index, onLayout, ...props }) {
  const list = useFlashListContext();

  useLayoutEffect(() => setReadingOrder(ref.current, index), [ref, index]);

  // FlashList 2.0.2 throws on a layout event whose `index` no longer exists, and
  // a block or a catch-up can shorten the list between a layout and its event.
  function handleLayout(event) {
    if (list.getRef()?.getLayout(index)) onLayout(event);
  }

  return <View ref={ref} {...props} onLayout={handleLayout} />;
}
