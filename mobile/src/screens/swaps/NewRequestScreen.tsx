import type { Shift } from "@rotapin/core/schemas/shifts";
import { isShiftUpcoming } from "@rotapin/core/swaps/state-machine";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { ShiftChoiceList } from "@/components/shifts/ShiftChoiceList";
import { CoverSheet } from "@/components/swaps/CoverSheet";
import { REQUEST_TYPE_OPTIONS } from "@/components/swaps/request-types";
import { ActionSheet, EmptyState, QueryState, Screen, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useNow } from "@/hooks/useNow";
import { useMyShifts } from "@/lib/queries/shifts";
import { useRequests } from "@/lib/queries/swaps";
import { findShiftRequest } from "@/lib/swaps/lists";
import { openSwaps } from "@/navigation/actions";
import type { RootScreenProps } from "@/navigation/types";

export function NewRequestScreen({ navigation }: RootScreenProps<"NewRequest">) {
  const team = useCurrentTeam();
  const now = useNow();
  const shiftsQuery = useMyShifts();
  const { data: requests } = useRequests();
  const [selectedShiftId, setSelectedShiftId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<"type" | "cover" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const shifts = (shiftsQuery.data ?? []).filter(
    (shift) => shift.teamId === team.id && isShiftUpcoming(shift, now),
  );
  const selectedShift = shifts.find(({ id }) => id === selectedShiftId);

  function selectShift({ id }: Shift) {
    if (findShiftRequest(requests, id)) {
      navigation.navigate("ShiftDetail", { shiftId: id });
      return;
    }
    setSelectedShiftId(id);
    setOpenSheet("type");
  }

  return (
    <Screen title="New request" backIcon="close" subtitle={team.name} scroll={false}>
      <View className="gap-2 px-4 pb-1 pt-4">
        <OfflineBanner query={shiftsQuery} />
        {shifts.length > 0 && <Text variant="heading">{"Which shift can't you make?"}</Text>}
      </View>
      <QueryState query={shiftsQuery}>
        {() => (
          <ShiftChoiceList
            shifts={shifts}
            onSelect={selectShift}
            emptyState={
              <EmptyState
                icon={CalendarX}
                title="No upcoming shifts"
                message="Once you're on the schedule, you can swap a shift or ask for cover here."
              />
            }
          />
        )}
      </QueryState>
      {selectedShift && (
        <>
          <ActionSheet
            isOpen={openSheet === "type"}
            onClose={closeSheet}
            title="Swap or cover?"
            actions={[
              {
                ...REQUEST_TYPE_OPTIONS.swap,
                onPress: () => navigation.navigate("SwapPicker", { shiftId: selectedShift.id }),
              },
              { ...REQUEST_TYPE_OPTIONS.cover, onPress: () => setOpenSheet("cover") },
            ]}
          />
          <CoverSheet
            key={selectedShift.id}
            shift={selectedShift}
            isOpen={openSheet === "cover"}
            onClose={closeSheet}
            onCreated={() => openSwaps({ tab: "mine" })}
          />
        </>
      )}
    </Screen>
  );
}
