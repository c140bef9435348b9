/** Returns a copy of `object` without `key`. */
export function omitKey(object, key) {
  const copy = { ...object };
  delete copy[key];
  return copy;
}

/** Returns `previousItems` when `items` has the same elements, otherwise `items`. */
export function reuseArray(previousItems, items) {
  const isEqual =
    items.length === previousItems.length &&
    items.every((item, index) => item === previousItems[index]);
  return isEqual ? previousItems : items;
}
