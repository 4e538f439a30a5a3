import type { Shift } from "@rotapin/core/schemas/shifts";
import { toWallTime } from "@rotapin/core/time/zones";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SectionLabel, VirtualList } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";
import { formatDayHeading } from "@/lib/format-time";
import { ShiftCard } from "./ShiftCard";

interface ShiftChoiceListProps {
  /** Sorted by start. */
  shifts: Shift[];
  emptyState: ReactElement;
  onSelect: (shift: Shift) => void;
}

/** Shifts under day headings, for choosing one. */
export function ShiftChoiceList({ shifts, emptyState, onSelect }: ShiftChoiceListProps) {
  const { timezone } = useCurrentTeam();
  const today = useToday();
  const bottomInset = useBottomInset();
  const getDate = (shift: Shift) => toWallTime(shift.start, timezone).date;

  function renderShift(shift: Shift, previousShift: Shift | undefined) {
    const date = getDate(shift);
    return (
      <View className="gap-2 pb-2">
        {(!previousShift || getDate(previousShift) !== date) && (
          <SectionLabel title={formatDayHeading(date, today)} className="mt-2" />
        )}
        <ShiftCard shift={shift} onPress={() => onSelect(shift)} />
      </View>
    );
  }

  return (
    <VirtualList
      data={shifts}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 8 }}
      renderItem={({ item, index }) => renderShift(item, shifts[index - 1])}
      ListEmptyComponent={emptyState}
    />
  );
}
