import { isRefusalCode } from "@porchside/common";
import { createStackNavigator } from "@react-navigation/stack";

import { useSession } from "#hooks";
import {
  AgreementScreen,
  BlockedScreen,
  CodeEntryScreen,
  SignInScreen,
  WelcomeScreen,
} from "#screens";

import { useStackOptions } from "./useStackOptions.js";

const Stack = createStackNavigator();

/** The routes before membership. A refused sign-up starts at Blocked. */
export function AuthStack() {
  const { status, signOutReason } = useSession();
  return (
    <Stack.Navigator
      key={status}
      initialRouteName={isRefusalCode(signOutReason) ? "Blocked" : undefined}
      screenOptions={useStackOptions()}
    >
      {status === "agreement_required" ? (
        <Stack.Screen name="Agreement" component={AgreementScreen} />
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          <Stack.Screen
            name="Blocked"
            component={BlockedScreen}
            initialParams={{ reason: signOutReason }}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
