import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { TabBar, WaveBackground } from "#components";
import {
  useCurrentUser,
  useOpenReportCount,
  useResources,
  useUnreadThreadCount,
} from "#hooks";
import {
  MessagesScreen,
  ReportsScreen,
  ResourcesScreen,
  RoomsScreen,
  SettingsScreen,
} from "#screens";
import { useTheme } from "#styles";

import { TabScene } from "./TabScene.jsx";

const Tabs = createBottomTabNavigator();

/** The tabs of a signed-in member. Only moderators have Reports. */
export function MemberTabs() {
  const { t } = useTranslation(undefined, { keyPrefix: "shell" });
  const { colors } = useTheme();
  const isModerator = useCurrentUser().role === "moderator";
  const unreadThreadCount = useUnreadThreadCount();
  const openReportCount = useOpenReportCount();
  // Stores the list for offline use before the Resources tab is first opened.
  useResources();

  const renderTab = (name, component, icon, count) => (
    <Tabs.Screen
      name={name}
      component={component}
      options={{
        title: t(`tabs.${name}`),
        tabBarIcon: icon,
        tabBarBadge: count,
        tabBarAccessibilityLabel: count
          ? t(`badgedTabs.${name}`, { count })
          : undefined,
      }}
    />
  );

  return (
    <>
      <WaveBackground />
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={(props) => <TabScene {...props} />}
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: colors.transparent },
        }}
      >
        {renderTab("Rooms", RoomsScreen, MessagesSquare)}
        {renderTab(
          "Messages",
          MessagesScreen,
          MessageCircle,
          unreadThreadCount
        )}
        {renderTab("Resources", ResourcesScreen, LifeBuoy)}
        {isModerator &&
          renderTab("Reports", ReportsScreen, ShieldCheck, openReportCount)}
        {renderTab("Settings", SettingsScreen, Settings)}
      </Tabs.Navigator>
    </>
  );
}
