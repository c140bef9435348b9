import { combineCleanups } from "../../utils/data/tasks.js";

/** Copies the network and app state into the device store. Returns the function that stops it. */
export function watchDevice({ services, stores }) {
  function setValue(name, value) {
    if (stores.device.getState()[name] !== value) {
      stores.device.setState({ [name]: value });
    }
  }
  const setAppState = (state) =>
    setValue("isForeground", state !== "background");

  setAppState(services.appState.getState());
  return combineCleanups([
    services.appState.subscribe(setAppState),
    services.network.subscribe((isOnline) => setValue("isOnline", isOnline)),
  ]);
}
