import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import * as Clipboard from "expo-clipboard";
import Constants from "expo-constants";
import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { AppState } from "react-native";
import { io } from "socket.io-client";

function createNetwork(apiUrl) {
  // The default reachabilityUrl is a third party's. Polling ours would report a
  // server outage as offline, so the link state alone decides, and the socket
  // reports whether the server answers.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false)
      ),
  };
}

/** The services whose libraries run on every React Native platform. */
export function createPortableServices(apiUrl) {
  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    storage: AsyncStorage,
    createSocket: io,
    network: createNetwork(apiUrl),
    appState: {
      getState: () => AppState.currentState,
      subscribe(listener) {
        const subscription = AppState.addEventListener("change", listener);
        return () => subscription.remove();
      },
    },
    links: {
      // No canOpenURL check: it can return false for a tel: URL that dials.
      openUrl: (url) => Linking.openURL(url),
      openSystemSettings: () => Linking.openSettings(),
    },
    clipboard: { copyText: (text) => Clipboard.setStringAsync(text) },
    locale: {
      getRegionCode: () => getLocales()[0].regionCode,
      getTimeZone: () => getCalendars()[0].timeZone,
    },
  };
}
