import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Settings from "lucide-react-native/icons/settings";
import { Fragment } from "react";
import { useChatBadgeCount } from "@/hooks/useChatBadgeCount";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useSwapsBadgeCount } from "@/hooks/useSwapsBadgeCount";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { ChatScreen } from "@/screens/chat/ChatScreen";
import { DayScreen } from "@/screens/schedule/DayScreen";
import { WeekScreen } from "@/screens/schedule/WeekScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { SwapsScreen } from "@/screens/swaps/SwapsScreen";
import { TabBar, TabRail } from "./TabBar";
import type { ScheduleParamList, TabParamList } from "./types";

const Tabs = createBottomTabNavigator<TabParamList>();
const ScheduleStack = createNativeStackNavigator<ScheduleParamList>();

function getTabOptions(Glyph: LucideIcon, badgeCount = 0): BottomTabNavigationOptions {
  return {
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused, ...props }) => <Glyph {...props} strokeWidth={focused ? 2.4 : 1.9} />,
  };
}

function ScheduleNavigator() {
  return (
    <ScheduleStack.Navigator screenOptions={{ headerShown: false }}>
      <ScheduleStack.Screen name="Week" component={WeekScreen} />
      <ScheduleStack.Screen name="Day" component={DayScreen} />
    </ScheduleStack.Navigator>
  );
}

export function TabNavigator() {
  const team = useCurrentTeam();
  const { hasTabRail } = useWindowLayout();
  const swapsOptions = getTabOptions(ArrowLeftRight, useSwapsBadgeCount());
  const chatOptions = getTabOptions(MessageCircle, useChatBadgeCount());

  return (
    <Tabs.Navigator
      tabBar={(props) => (hasTabRail ? <TabRail {...props} /> : <TabBar {...props} />)}
      screenOptions={{ headerShown: false, tabBarPosition: hasTabRail ? "left" : "bottom" }}
    >
      <Tabs.Screen
        name="Schedule"
        component={ScheduleNavigator}
        options={getTabOptions(CalendarDays)}
      />
      {/* The key resets local state, such as a chat draft, when the team changes. */}
      <Tabs.Group screenLayout={({ children }) => <Fragment key={team.id}>{children}</Fragment>}>
        <Tabs.Screen name="Swaps" component={SwapsScreen} options={swapsOptions} />
        <Tabs.Screen name="Chat" component={ChatScreen} options={chatOptions} />
        <Tabs.Screen name="Settings" component={SettingsScreen} options={getTabOptions(Settings)} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
