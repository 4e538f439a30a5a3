import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatTimeRange } from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { TeamScope } from "@/components/teams/TeamScope";
import { AvatarStack, Card, Icon, Text } from "@/components/ui";
import { useCoworkers } from "@/hooks/useCoworkers";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useNow, useToday } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatCount, joinDetails } from "@/lib/format";
import { formatRelativeDate } from "@/lib/format-time";
import { useMyShifts } from "@/lib/queries/shifts";
import { useRootNavigation } from "@/navigation/stack";
import { shadows } from "@/theme/tokens";
import { TimeZoneNote } from "./TimeZoneNote";

function NextShiftSummary({ shift, isOtherTeam }: { shift: Shift; isOtherTeam: boolean }) {
  const navigation = useRootNavigation();
  const team = useCurrentTeam();
  const display = useTimeDisplay();
  const today = useToday();
  const hasStarted = shift.start <= useNow().toISOString();
  const people = useCoworkers(shift).data?.people ?? [];

  return (
    <Card
      testID="next-shift"
      onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
      className="flex-row items-center gap-1 py-2.5 pl-3.5 pr-2"
      style={shadows.card}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="accent">
          {hasStarted ? "On shift now" : "Your next shift"}
        </Text>
        <Text variant="heading">{formatTimeRange(shift, display)}</Text>
        <Text variant="caption">
          {joinDetails(
            formatRelativeDate(toWallTime(shift.start, team.timezone).date, today),
            isOtherTeam && team.name,
            shift.roleLabel,
            people.length > 0 && `with ${formatCount(people.length, "other")}`,
          )}
        </Text>
        {isOtherTeam && <TimeZoneNote instants={[shift.start]} />}
      </View>
      <View className="hidden min-[360px]:flex">
        <AvatarStack people={people} />
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}

/** The user's current or next shift in any of their teams. */
export function NextShiftCard() {
  const team = useCurrentTeam();
  const now = useNow().toISOString();
  const shift = useMyShifts().data?.find(({ end }) => end > now);
  if (!shift) return null;

  return (
    <TeamScope teamId={shift.teamId}>
      <NextShiftSummary shift={shift} isOtherTeam={shift.teamId !== team.id} />
    </TeamScope>
  );
}
