import { getDaysInterval } from "@rotapin/core/time/zones";
import { useMemo } from "react";
import { ShiftCard } from "@/components/shifts/ShiftCard";
import { EmptySection, QueryState, Section } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useNow, useToday } from "@/hooks/useNow";
import { useTeamShifts } from "@/lib/queries/shifts";

const LOOKAHEAD_DAYS = 14;

export function MemberShifts({ userId }: { userId: string }) {
  const { timezone } = useCurrentTeam();
  const today = useToday();
  const now = useNow().toISOString();
  const interval = useMemo(
    () => getDaysInterval(today, LOOKAHEAD_DAYS, timezone),
    [today, timezone],
  );
  const query = useTeamShifts(interval);
  const shifts =
    query.data?.filter((shift) => shift.assigneeId === userId && shift.end > now) ?? [];

  return (
    <Section title="Upcoming shifts" detail={`Next ${LOOKAHEAD_DAYS} days`}>
      <QueryState query={query}>
        {() =>
          shifts.length > 0 ? (
            shifts.map((shift) => <ShiftCard key={shift.id} shift={shift} showDate />)
          ) : (
            <EmptySection message="No upcoming shifts." />
          )
        }
      </QueryState>
    </Section>
  );
}
