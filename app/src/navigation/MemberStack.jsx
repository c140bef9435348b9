import { createStackNavigator } from "@react-navigation/stack";

import {
  BlockedMembersScreen,
  ChatScreen,
  DeleteAccountScreen,
  ExpectationsScreen,
  NewMessageScreen,
  NotificationSettingsScreen,
  PrivacySettingsScreen,
  ReportContextScreen,
  ReportConversationScreen,
} from "#screens";
import { NoticeHost, NotificationBridge } from "#sections";

import { MemberTabs } from "./MemberTabs.jsx";
import { useStackOptions } from "./useStackOptions.js";

const Stack = createStackNavigator();

/** The signed-in routes. Chat takes {conversationId}; ReportContext, {messageId}. */
export function MemberStack() {
  return (
    <>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={MemberTabs} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="NewMessage" component={NewMessageScreen} />
        <Stack.Screen name="ReportContext" component={ReportContextScreen} />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
        />
        <Stack.Screen
          name="PrivacySettings"
          component={PrivacySettingsScreen}
        />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen
          name="ReportConversation"
          component={ReportConversationScreen}
        />
        <Stack.Screen name="Expectations" component={ExpectationsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <NoticeHost />
      <NotificationBridge />
    </>
  );
}
