import { getCreationDenial } from "@rotapin/core/swaps/state-machine";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { SwapPicker } from "@/components/swaps/SwapPicker";
import { EmptyState, QueryState, Screen } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useNow } from "@/hooks/useNow";
import { useShift } from "@/lib/queries/shifts";
import { openSwaps } from "@/navigation/actions";
import type { RootScreenProps } from "@/navigation/types";

export function SwapPickerScreen({ route }: RootScreenProps<"SwapPicker">) {
  const team = useCurrentTeam();
  const actor = useCurrentActor();
  const now = useNow();
  const shiftQuery = useShift(route.params.shiftId);

  return (
    <Screen title="Request swap" subtitle={team.name} scroll={false}>
      <QueryState query={shiftQuery}>
        {(shift) =>
          shift.teamId !== team.id || getCreationDenial(shift, "swap", actor, now) ? (
            <EmptyState
              icon={CalendarX}
              title="You can't swap this shift"
              message="Go back and choose one of your own shifts that hasn't started."
            />
          ) : (
            <SwapPicker shift={shift} onCreated={() => openSwaps({ tab: "mine" })} />
          )
        }
      </QueryState>
    </Screen>
  );
}
