import type { CopyWeekInput } from "@rotapin/core/schemas/planning";
import { addDays } from "@rotapin/core/time/calendar";
import { Card, Divider, PeriodStepper } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { formatWeekRange } from "@/lib/format-time";

export type CopyWeeks = Omit<CopyWeekInput, "excludedShiftIds">;

interface CopyWeekPickerProps {
  weeks: CopyWeeks;
  onChange: (weeks: CopyWeeks) => void;
}

export function CopyWeekPicker({ weeks, onChange }: CopyWeekPickerProps) {
  const today = useToday();

  /** Steps over the other week, since a week cannot be copied onto itself. */
  function moveWeek(name: keyof CopyWeeks, step: number) {
    const adjacentWeekStart = addDays(weeks[name], step * 7);
    const weekCount = Object.values(weeks).includes(adjacentWeekStart) ? 2 : 1;
    onChange({ ...weeks, [name]: addDays(weeks[name], step * weekCount * 7) });
  }

  return (
    <Card className="gap-1.5 p-1.5">
      <PeriodStepper
        label="From"
        title={formatWeekRange(weeks.sourceWeekStart, today)}
        periodName="week to copy from"
        onStep={(step) => moveWeek("sourceWeekStart", step)}
      />
      <Divider className="mx-1.5" />
      <PeriodStepper
        label="To"
        title={formatWeekRange(weeks.targetWeekStart, today)}
        periodName="week to copy to"
        onStep={(step) => moveWeek("targetWeekStart", step)}
      />
    </Card>
  );
}
