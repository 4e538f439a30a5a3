import type { Shift } from "@rotapin/core/schemas/shifts";
import { getDaysInterval } from "@rotapin/core/time/zones";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { View } from "react-native";
import { ShiftChoiceList } from "@/components/shifts/ShiftChoiceList";
import { EmptyState, QueryState, SegmentedTabs } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useToday } from "@/hooks/useNow";
import { useTeamShifts } from "@/lib/queries/shifts";

const LISTED_DAY_COUNT = 28;

const FILTER_TABS = [
  { value: "mine", label: "My shifts" },
  { value: "all", label: "Whole team" },
];

/** The team's upcoming shifts, as the content of a sheet. */
export function ShiftPicker({ onSelect }: { onSelect: (shift: Shift) => void }) {
  const [filter, setFilter] = useState("mine");
  const userId = useCurrentUser().id;
  const { timezone } = useCurrentTeam();
  const query = useTeamShifts(getDaysInterval(useToday(), LISTED_DAY_COUNT, timezone));
  return (
    <View className="h-[480px] shrink">
      <SegmentedTabs tabs={FILTER_TABS} value={filter} onChange={setFilter} className="px-4 py-2" />
      <QueryState query={query}>
        {(shifts) => (
          <ShiftChoiceList
            shifts={shifts.filter(({ assigneeId }) => filter === "all" || assigneeId === userId)}
            onSelect={onSelect}
            emptyState={
              <EmptyState
                icon={CalendarDays}
                title="No shifts in the next four weeks"
                message="For any other shift, open it and tap “Chat about this shift”."
              />
            }
          />
        )}
      </QueryState>
    </View>
  );
}
