import type { Shift } from "@rotapin/core/schemas/shifts";
import { canManageShift } from "@rotapin/core/shifts/rules";
import Repeat from "lucide-react-native/icons/repeat";
import { Button } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useRootNavigation } from "@/navigation/stack";

export function RepeatShiftButton({ shift }: { shift: Shift }) {
  const navigation = useRootNavigation();
  const actor = useCurrentActor();
  if (!canManageShift(actor, shift)) return null;
  return (
    <Button
      variant="ghost"
      icon={Repeat}
      label="Repeat on other days"
      onPress={() => navigation.navigate("RepeatShift", { shiftId: shift.id })}
    />
  );
}
