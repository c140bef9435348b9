import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RuntimeProvider } from "#hooks";
import { FONT_ASSETS } from "#styles";

import { i18n } from "./locales/index.js";
import { RootLayout } from "./navigation/RootLayout.jsx";
import { createRuntime } from "./sync/createRuntime.js";

SplashScreen.preventAutoHideAsync();

/** The composition root. `services` holds everything that touches the device. */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, the system font is used.
  const isReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <RuntimeProvider runtime={runtime}>
              {isReady && <RootLayout />}
            </RuntimeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
