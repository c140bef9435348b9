/** Calls `listener(value)` when `selectValue(state)` changes. Returns the unsubscribe function. */
export function subscribeToValue(store, selectValue, listener) {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    if (value !== selectValue(previousState)) listener(value);
  });
}
