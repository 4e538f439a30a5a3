import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Ban from "lucide-react-native/icons/ban";
import BookMarked from "lucide-react-native/icons/book-marked";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Clock from "lucide-react-native/icons/clock";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Flag from "lucide-react-native/icons/flag";
import LogOut from "lucide-react-native/icons/log-out";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import TreePalm from "lucide-react-native/icons/tree-palm";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { AlertBell } from "@/components/alerts/AlertBell";
import { NotificationSettings } from "@/components/alerts/NotificationSettings";
import { UnconfirmedChangesRow } from "@/components/alerts/UnconfirmedChangesRow";
import { LeaveTeamRow } from "@/components/settings/LeaveTeamRow";
import { Avatar, ListGroup, ListRow, Screen, Section } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useSignOut } from "@/hooks/useSignOut";
import { useRootNavigation } from "@/navigation/stack";

export function SettingsScreen() {
  const user = useCurrentUser();
  const team = useCurrentTeam();
  const signOut = useSignOut();
  const { navigate } = useRootNavigation();

  return (
    <Screen title="Settings" subtitle={team.name} right={<AlertBell />}>
      <ListGroup>
        <ListRow
          title={user.displayName}
          subtitle="Name and account"
          leading={<Avatar userId={user.id} name={user.displayName} size={48} />}
          className="py-3"
          onPress={() => navigate("Account")}
        />
      </ListGroup>

      <Section title="Team">
        <ListGroup>
          <ListRow
            icon={Users}
            title="Members"
            value={String(team.memberCount)}
            onPress={() => navigate("Members")}
          />
          <ListRow icon={UserPlus} title="Invite people" onPress={() => navigate("Invite")} />
          {team.role === "admin" && (
            <ListRow
              icon={SlidersHorizontal}
              title="Team settings"
              onPress={() => navigate("TeamSettings")}
            />
          )}
          <ListRow
            icon={ArrowLeftRight}
            title="Switch or add a team"
            onPress={() => navigate("TeamPicker")}
          />
        </ListGroup>
      </Section>

      <NotificationSettings />

      <Section title="Schedule">
        <ListGroup>
          <ListRow icon={CalendarDays} title="My month" onPress={() => navigate("MyMonth")} />
          <ListRow icon={TreePalm} title="Time off" onPress={() => navigate("TimeOff")} />
          <ListRow icon={Clock} title="Weekly hours" onPress={() => navigate("WeeklyHours")} />
          <ListRow
            icon={CalendarSync}
            title="Calendar feed"
            onPress={() => navigate("CalendarFeed")}
          />
          <ListRow
            icon={FileSpreadsheet}
            title="Export schedule"
            onPress={() => navigate("ExportSchedule")}
          />
        </ListGroup>
      </Section>

      {team.role === "admin" && (
        <Section title="Admin">
          <ListGroup>
            <UnconfirmedChangesRow />
            <ListRow
              icon={BookMarked}
              title="Remembered names and codes"
              onPress={() => navigate("ImportMemory")}
            />
            <ListRow
              icon={Flag}
              title="Reported messages"
              onPress={() => navigate("MessageReports")}
            />
          </ListGroup>
        </Section>
      )}

      <ListGroup className="mt-2">
        <ListRow icon={Ban} title="Blocked people" onPress={() => navigate("BlockedPeople")} />
        <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={signOut} />
        <LeaveTeamRow />
      </ListGroup>
    </Screen>
  );
}
