import { combineCleanups } from "../../utils/data/tasks.js";

/** Copies the network and app state into the device store. Returns the function that stops it. */
export function watchDevice({ services, stores }) {
  const setAppState = (state) =>
    stores.device.setState({ isForeground: state !== "background" });

  setAppState(services.appState.getState());
  return combineCleanups([
    services.appState.subscribe(setAppState),
    services.network.subscribe((isOnline) =>
      stores.device.setState({ isOnline })
    ),
  ]);
}
