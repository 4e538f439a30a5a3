import { useMutation } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { ApiError } from "@/lib/api/errors";
import { isConflict } from "@/lib/offline/queued-edit";
import { editQueue } from "@/lib/offline/shift-edits";
import { submitEdit, type NewEdit } from "@/lib/shifts/submit-edit";
import { showToast } from "@/lib/state/toast-store";

/**
 * Saves an edit from the editor. A conflict counts as done, because the shift's details then show
 * the kept edit next to the current values. Any other refusal fails, to be corrected in the form.
 */
export function useSaveShift(replacedEditId: string | undefined) {
  return useMutation({
    mutationFn: async (edit: NewEdit) => {
      const queuedEdit = await submitEdit(edit);
      if (queuedEdit?.refusal && !isConflict(queuedEdit.refusal)) {
        await editQueue.remove(queuedEdit.id);
        throw new ApiError(queuedEdit.refusal.status, queuedEdit.refusal);
      }
      if (replacedEditId) await editQueue.remove(replacedEditId);
      if (queuedEdit) return;
      showToast("Shift saved");
      void notificationAsync(NotificationFeedbackType.Success);
    },
    meta: { isErrorShownInline: true },
  });
}
