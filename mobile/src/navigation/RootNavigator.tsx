import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { Team } from "@rotapin/core/schemas/teams";
import type { User } from "@rotapin/core/schemas/users";
import { LoadingState } from "@/components/ui";
import { CurrentTeamContext } from "@/hooks/useCurrentTeam";
import { useTeams } from "@/lib/queries/teams";
import { useSessionStore } from "@/lib/state/session-store";
import { useTeamStore } from "@/lib/state/team-store";
import { DisplayNameScreen } from "@/screens/auth/DisplayNameScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { ShiftDetailScreen } from "@/screens/shifts/ShiftDetailScreen";
import { ShiftEditorScreen } from "@/screens/shifts/ShiftEditorScreen";
import { TeamPickerScreen } from "@/screens/teams/TeamPickerScreen";
import { useColors } from "@/theme/colors";
import { flushPendingNavigation, navigationRef } from "./actions";
import { alertsScreens } from "./features/alerts";
import { chatScreens } from "./features/chat";
import { importsScreens } from "./features/imports";
import { planningScreens } from "./features/planning";
import { swapsScreens } from "./features/swaps";
import { teamScreens } from "./features/team";
import { linking } from "./linking";
import { RootStack } from "./stack";
import { TabNavigator } from "./TabNavigator";

/** The routes that exist at the user's stage of setup. */
function renderScreens(user: User | undefined, team: Team | null) {
  if (!user) return <RootStack.Screen name="SignIn" component={SignInScreen} />;
  if (!user.displayName)
    return <RootStack.Screen name="DisplayName" component={DisplayNameScreen} />;
  if (!team) return <RootStack.Screen name="FirstTeam" component={TeamPickerScreen} />;
  return (
    <>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="TeamPicker" component={TeamPickerScreen} />
      <RootStack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
      <RootStack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
      {alertsScreens}
      {chatScreens}
      {importsScreens}
      {planningScreens}
      {swapsScreens}
      {teamScreens}
    </>
  );
}

export function RootNavigator() {
  const colors = useColors();
  const user = useSessionStore((state) => state.session?.user);
  const currentTeamId = useTeamStore((state) => state.currentTeamId);
  const teams = useTeams();
  const team = teams.data?.find(({ id }) => id === currentTeamId) ?? null;

  // Until the selected team is known, the team picker would flash in place of the schedule.
  if (user && currentTeamId && !teams.isFetched) return <LoadingState />;

  return (
    <CurrentTeamContext value={team}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }}
        documentTitle={{ enabled: false }}
        onReady={flushPendingNavigation}
        onStateChange={flushPendingNavigation}
      >
        <RootStack.Navigator
          // A link that was opened while signed out is followed once its route exists.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
        >
          {renderScreens(user, team)}
        </RootStack.Navigator>
      </NavigationContainer>
    </CurrentTeamContext>
  );
}
