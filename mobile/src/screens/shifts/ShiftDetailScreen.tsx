import { useFocusEffect } from "@react-navigation/native";
import type { Shift } from "@rotapin/core/schemas/shifts";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { useCallback } from "react";
import { AlertBell } from "@/components/alerts/AlertBell";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { RefusedEdits } from "@/components/offline/RefusedEdits";
import { RepeatShiftButton } from "@/components/planning/RepeatShiftButton";
import { CoworkerList } from "@/components/shifts/CoworkerList";
import { ShiftActions } from "@/components/shifts/ShiftActions";
import { ShiftHistory } from "@/components/shifts/ShiftHistory";
import { ShiftOverview } from "@/components/shifts/ShiftOverview";
import { TeamScope } from "@/components/teams/TeamScope";
import { Banner, ErrorState, LoadingState, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useDeleteShift } from "@/hooks/useDeleteShift";
import { useHasPendingEdit } from "@/lib/offline/shift-edits";
import { useShift } from "@/lib/queries/shifts";
import { selectTeam } from "@/lib/state/team-store";
import { useRootNavigation } from "@/navigation/stack";
import type { RootScreenProps } from "@/navigation/types";

const TITLE = "Shift details";

function ShiftDetail({ shift, query }: { shift: Shift; query: ReturnType<typeof useShift> }) {
  const navigation = useRootNavigation();
  const team = useCurrentTeam();
  const deleteShift = useDeleteShift();
  const hasPendingEdit = useHasPendingEdit(shift.id);
  const isDeleted = shift.deletedAt !== null;

  // The screens that open from here, such as the chat and the swap picker, use the selected team.
  useFocusEffect(useCallback(() => selectTeam(team.id), [team.id]));

  return (
    <Screen
      title={TITLE}
      subtitle={team.name}
      right={<AlertBell />}
      footer={
        !isDeleted && (
          <ShiftActions
            shift={shift}
            onDelete={() => deleteShift(shift, () => navigation.goBack())}
          />
        )
      }
    >
      <OfflineBanner query={query} />
      <RefusedEdits shiftId={shift.id} />
      {isDeleted && <Banner tone="danger" icon={Trash} title="This shift was deleted" />}
      {hasPendingEdit && (
        <Banner
          icon={RefreshCw}
          title="Waiting to sync"
          message="Your team won't see this change until it has been sent."
        />
      )}
      <ShiftOverview shift={shift} />
      {!isDeleted && <CoworkerList shift={shift} />}
      <ShiftHistory shift={shift} />
      {!isDeleted && !hasPendingEdit && <RepeatShiftButton shift={shift} />}
    </Screen>
  );
}

export function ShiftDetailScreen({ route }: RootScreenProps<"ShiftDetail">) {
  const query = useShift(route.params.shiftId);
  const placeholder = (
    <Screen title={TITLE}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />}
    </Screen>
  );
  if (!query.data) return placeholder;

  return (
    <TeamScope teamId={query.data.teamId} fallback={placeholder}>
      <ShiftDetail key={query.data.id} shift={query.data} query={query} />
    </TeamScope>
  );
}
