import { createEmitter } from "./createEmitter.js";

/** The `appState` service, plus `setAppState` to drive it. */
export function createAppStateFake(initialState) {
  const emitter = createEmitter();
  let currentState = initialState;
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,
    setAppState(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
}
