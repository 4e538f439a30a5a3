import CalendarDays from "lucide-react-native/icons/calendar-days";
import Camera from "lucide-react-native/icons/camera";
import Coffee from "lucide-react-native/icons/coffee";
import { CopyLastWeekButton } from "@/components/planning/CopyLastWeekButton";
import { InviteButton } from "@/components/share/InviteButton";
import { Button, Card, EmptyState, ListRow } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useIsOnline } from "@/hooks/useIsOnline";
import { setMineOnly } from "@/lib/state/team-store";
import { useRootNavigation } from "@/navigation/stack";

interface EmptyWeekProps {
  weekStart: string;
  /** True when the week is empty only because of "My shifts only". */
  hasHiddenShifts: boolean;
}

const TITLE = "No shifts yet";

function AdminActions({ weekStart }: { weekStart: string }) {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const isOnlyMember = useCurrentTeam().memberCount === 1;

  return (
    <>
      <Button
        icon={Camera}
        label="Import a schedule"
        disabled={!isOnline}
        onPress={() => navigation.navigate("ImportPhoto")}
      />
      <CopyLastWeekButton weekStart={weekStart} />
      {isOnlyMember && <InviteButton />}
    </>
  );
}

/** Shown to admins above the grid of an empty week. */
export function EmptyGridPrompt({ weekStart }: { weekStart: string }) {
  return (
    <Card className="mx-4 mb-2 flex-row items-center gap-2 p-0 pr-3">
      <ListRow
        icon={CalendarDays}
        title={TITLE}
        subtitle="Import a photo or a file, or choose a cell below to add a shift."
        className="flex-1 py-3"
      />
      <AdminActions weekStart={weekStart} />
    </Card>
  );
}

export function EmptyWeek({ weekStart, hasHiddenShifts }: EmptyWeekProps) {
  const isAdmin = useCurrentTeam().role === "admin";

  if (hasHiddenShifts) {
    return (
      <EmptyState icon={Coffee} title="You have no shifts this week">
        <Button variant="soft" label="Show everyone" onPress={() => setMineOnly(false)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={TITLE}
      message={
        isAdmin
          ? "Take a photo of the schedule on the wall, and everyone gets their shifts."
          : "This week's shifts will appear here as soon as an admin publishes them."
      }
    >
      {isAdmin && <AdminActions weekStart={weekStart} />}
    </EmptyState>
  );
}
