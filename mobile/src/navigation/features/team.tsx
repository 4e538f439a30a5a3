import type { PathConfigMap } from "@react-navigation/native";
import { AccountScreen } from "@/screens/settings/AccountScreen";
import { MemberProfileScreen } from "@/screens/settings/MemberProfileScreen";
import { MembersScreen } from "@/screens/settings/MembersScreen";
import { TeamSettingsScreen } from "@/screens/settings/TeamSettingsScreen";
import { TimeZoneScreen } from "@/screens/settings/TimeZoneScreen";
import { InviteScreen } from "@/screens/share/InviteScreen";
import { ShareScheduleScreen } from "@/screens/share/ShareScheduleScreen";
import { RootStack } from "../stack";

export type TeamParamList = {
  Account: undefined;
  Members: undefined;
  MemberProfile: { userId: string };
  TeamSettings: undefined;
  TimeZone: undefined;
  Invite: undefined;
  ShareSchedule: { weekStart?: string } | undefined;
};

export const teamScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="Members" component={MembersScreen} />
    <RootStack.Screen name="MemberProfile" component={MemberProfileScreen} />
    <RootStack.Screen name="TeamSettings" component={TeamSettingsScreen} />
    <RootStack.Screen name="TimeZone" component={TimeZoneScreen} />
    <RootStack.Screen name="Invite" component={InviteScreen} />
    <RootStack.Screen name="ShareSchedule" component={ShareScheduleScreen} />
  </RootStack.Group>
);

export const teamPaths: PathConfigMap<TeamParamList> = {
  Account: "app/account",
  Members: "app/members",
  MemberProfile: "app/members/:userId",
  TeamSettings: "app/team",
  TimeZone: "app/team/time-zone",
  Invite: "app/invite",
  ShareSchedule: "app/share",
};
