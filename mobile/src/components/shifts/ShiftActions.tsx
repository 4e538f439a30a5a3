import type { Shift } from "@rotapin/core/schemas/shifts";
import { canManageShift } from "@rotapin/core/shifts/rules";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { View } from "react-native";
import { ShiftRequestActions } from "@/components/swaps/ShiftRequestActions";
import { Button } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useHasPendingEdit } from "@/lib/offline/shift-edits";
import { openChat } from "@/navigation/actions";
import { useRootNavigation } from "@/navigation/stack";

const BUTTON_CLASSES = "max-w-full grow gap-1 px-2";

export function ShiftActions({ shift, onDelete }: { shift: Shift; onDelete: () => void }) {
  const navigation = useRootNavigation();
  const actor = { userId: useCurrentUser().id, role: useCurrentTeam().role };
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
          className={BUTTON_CLASSES}
        />
        {canManageShift(actor, shift) && (
          <View className="grow flex-row gap-1.5">
            <Button
              variant="outline"
              icon={Pencil}
              label="Edit"
              onPress={() => navigation.navigate("ShiftEditor", { shiftId: shift.id })}
              className={BUTTON_CLASSES}
            />
            <Button
              variant="dangerOutline"
              icon={Trash2}
              label="Delete"
              onPress={onDelete}
              className={BUTTON_CLASSES}
            />
          </View>
        )}
      </View>
    </>
  );
}
