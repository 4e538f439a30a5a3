import { summarizeCopies } from "@rotapin/core/planning/copies";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { canManageShift } from "@rotapin/core/shifts/rules";
import { getWeekStart } from "@rotapin/core/time/calendar";
import { formatTimeRange } from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import { useMutation } from "@tanstack/react-query";
import Repeat from "lucide-react-native/icons/repeat";
import { useMemo, useState } from "react";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { CopyNotices } from "@/components/planning/copies/CopyNotices";
import { RepeatDay } from "@/components/planning/copies/RepeatDay";
import { WeekdayChips } from "@/components/planning/copies/WeekdayChips";
import { MonthCalendar } from "@/components/planning/MonthCalendar";
import { Button, EmptyState, Field, QueryState, Screen, SelectField } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToday } from "@/hooks/useNow";
import { useShiftCopies } from "@/hooks/useShiftCopies";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { useToggleSet } from "@/hooks/useToggleSet";
import { formatCount, getAssigneeLabel, joinDetails } from "@/lib/format";
import { getMonthStart } from "@/lib/planning/months";
import { getRepeatStartDate, listRepeatDates } from "@/lib/planning/repeat-dates";
import { repeatShift, useShiftsOfWeeks } from "@/lib/queries/planning";
import { useShift } from "@/lib/queries/shifts";
import { showToast } from "@/lib/state/toast-store";
import { openSchedule } from "@/navigation/actions";
import type { RootScreenProps } from "@/navigation/types";

const TITLE = "Repeat shift";
const DEFAULT_WEEK_COUNT = 4;
const WEEK_COUNT_OPTIONS = [1, 2, 3, 4, 6, 8, 12, 26].map((value) => ({
  value,
  label: formatCount(value, "week"),
}));

function useRepeatPreview(source: Shift, dates: string[]) {
  const { weekStartsOn } = useCurrentTeam();
  const weekStarts = new Set(dates.map((date) => getWeekStart(date, weekStartsOn)));
  const requests = useMemo(() => dates.map((date) => ({ source, date })), [source, dates]);
  return useShiftCopies(requests, useShiftsOfWeeks([...weekStarts])) ?? [];
}

function RepeatShiftForm({ shift }: { shift: Shift }) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const today = useToday();
  const isOnline = useIsOnline();
  const sourceDate = toWallTime(shift.start, display.timeZone).date;

  const [monthStart, setMonthStart] = useState(() =>
    getMonthStart(getRepeatStartDate(sourceDate, today)),
  );
  const [weekdays, toggleWeekday] = useToggleSet<number>();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const dates = useMemo(
    () => listRepeatDates({ sourceDate, today, weekdays, weekCount, overrides }),
    [sourceDate, today, weekdays, weekCount, overrides],
  );
  const copies = useRepeatPreview(shift, dates);
  const { createdCount } = summarizeCopies(copies);

  const { mutate, isPending } = useMutation({
    mutationFn: () => repeatShift(shift, dates),
    onSuccess: (summary) => {
      showToast(`${formatCount(summary.createdCount, "shift")} added`);
      openSchedule(dates[0]);
    },
  });

  return (
    <Screen
      title={TITLE}
      subtitle={joinDetails(formatTimeRange(shift, display), getAssigneeLabel(shift, user.id))}
      backIcon="close"
      footer={
        <Button
          size="large"
          label={createdCount > 0 ? `Add ${formatCount(createdCount, "shift")}` : "Choose days"}
          isLoading={isPending}
          disabled={createdCount === 0 || !isOnline}
          onPress={() => mutate()}
        />
      }
    >
      <OfflineBanner />
      <Field label="Repeat every">
        <WeekdayChips selectedWeekdays={weekdays} onToggle={toggleWeekday} />
      </Field>
      {weekdays.size > 0 && (
        <SelectField
          label="For"
          options={WEEK_COUNT_OPTIONS}
          value={weekCount}
          onChange={setWeekCount}
        />
      )}
      <Field label={weekdays.size > 0 ? "Add or skip single days" : "Or pick single days"}>
        <MonthCalendar
          monthStart={monthStart}
          onMonthChange={setMonthStart}
          renderDay={(date) => (
            <RepeatDay
              date={date}
              isSelected={dates.includes(date)}
              isSourceDate={date === sourceDate}
              onPress={() => setOverrides({ ...overrides, [date]: !dates.includes(date) })}
            />
          )}
        />
      </Field>
      <CopyNotices copies={copies} />
    </Screen>
  );
}

export function RepeatShiftScreen({ route }: RootScreenProps<"RepeatShift">) {
  const team = useCurrentTeam();
  const actor = useCurrentActor();
  const query = useShift(route.params.shiftId);
  const shift = query.data;
  if (shift?.teamId === team.id && !shift.deletedAt && canManageShift(actor, shift)) {
    return <RepeatShiftForm shift={shift} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={Repeat}
            title="This shift can't be repeated"
            message={`It was deleted, or it isn't one that you manage in ${team.name}.`}
          />
        )}
      </QueryState>
    </Screen>
  );
}
