import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDateAndTimeRange } from "@rotapin/core/time/format";
import { useMutation } from "@tanstack/react-query";
import { joinDetails } from "@/lib/format";
import { buildDeleteEdit, submitEdit } from "@/lib/shifts/submit-edit";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { showToast } from "@/lib/state/toast-store";
import { useTimeDisplay } from "./useTimeDisplay";

/** Returns a function that confirms and deletes a shift, and calls `onDeleted` unless refused. */
export function useDeleteShift() {
  const display = useTimeDisplay();
  const { mutate } = useMutation({ mutationFn: submitEdit });

  return async (shift: Shift, onDeleted: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: "Delete this shift?",
      message: joinDetails(formatDateAndTimeRange(shift, display), shift.assigneeName),
      confirmLabel: "Delete shift",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutate(buildDeleteEdit(shift), {
      onSuccess: (queuedEdit) => {
        if (queuedEdit?.refusal) return;
        if (queuedEdit) showToast("Deleted on this device. Waiting to sync.", "info");
        else showToast("Shift deleted");
        onDeleted();
      },
    });
  };
}
