import { PortalHost } from "@gorhom/portal";
import { NavigationContainer, ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";

import { BaseLayer, OverlayProvider, ToastHost } from "#components";
import { usePreferredTheme, useSession } from "#hooks";
import { AppLockGate, CrashBoundary, CrisisAccess } from "#sections";

import { RootNavigator } from "./RootNavigator.jsx";

/** The layers from bottom to top: screens, overlays, toast, lock and crisis access. */
export function RootLayout() {
  const theme = usePreferredTheme();
  const { status } = useSession();
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <OverlayProvider resetKey={status}>
          <CrisisAccess>
            <CrashBoundary>
              <NavigationContainer
                theme={theme}
                documentTitle={{ enabled: false }}
              >
                <AppLockGate>
                  <BaseLayer>
                    <RootNavigator />
                  </BaseLayer>
                  <PortalHost name="overlay" />
                  <ToastHost />
                </AppLockGate>
                <PortalHost name="lock" />
              </NavigationContainer>
            </CrashBoundary>
          </CrisisAccess>
        </OverlayProvider>
      </View>
    </ThemeProvider>
  );
}
