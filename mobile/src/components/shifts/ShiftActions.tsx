import type { Shift } from "@rotapin/core/schemas/shifts";
import { canManageShift } from "@rotapin/core/shifts/rules";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { ShiftRequestActions } from "@/components/swaps/ShiftRequestActions";
import { Button } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useHasPendingEdit } from "@/lib/offline/shift-edits";
import { openChat } from "@/navigation/actions";
import { useRootNavigation } from "@/navigation/stack";

export function ShiftActions({ shift, onDelete }: { shift: Shift; onDelete: () => void }) {
  const navigation = useRootNavigation();
  const actor = useCurrentActor();
  // Requests and messages refer to the server's copy, which does not have a pending edit yet.
  const hasPendingEdit = useHasPendingEdit(shift.id);

  return (
    <>
      {!hasPendingEdit && <ShiftRequestActions shift={shift} />}
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          variant="outline"
          icon={MessageCircle}
          label="Chat about this shift"
          disabled={hasPendingEdit}
          onPress={() => openChat({ shiftId: shift.id })}
          size="compact"
          className="grow"
        />
        {canManageShift(actor, shift) && (
          <View className="grow flex-row gap-1.5">
            <Button
              variant="outline"
              icon={Pencil}
              label="Edit"
              onPress={() => navigation.navigate("ShiftEditor", { shiftId: shift.id })}
              size="compact"
              className="grow"
            />
            <Button
              variant="dangerOutline"
              icon={Trash}
              label="Delete"
              onPress={onDelete}
              size="compact"
              className="grow"
            />
          </View>
        )}
      </View>
    </>
  );
}
