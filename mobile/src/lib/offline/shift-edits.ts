import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { useMemo } from "react";
import { useStore } from "zustand";
import { SHIFTS_KEY } from "@/lib/queries/keys";
import { queryClient } from "@/lib/queries/query-client";
import { applyShiftsToCache } from "@/lib/queries/shift-cache";
import { createEditQueue } from "./edit-queue";
import { listEditedShifts, type QueuedEdit } from "./queued-edit";
import { sendEdit } from "./send-edit";

/** The app's queue. Every add, edit and delete of a shift goes through it, online or not. */
export const editQueue = createEditQueue({
  storage: AsyncStorage,
  sendEdit: async (edit) => {
    const result = await sendEdit(edit);
    if ("shift" in result) applyShiftsToCache(queryClient, [result.shift]);
    // After a refusal or a replayed response, the server may hold a newer version than the cache.
    void queryClient.invalidateQueries({ queryKey: SHIFTS_KEY });
    return result;
  },
});

/** Pending and refused edits, oldest first. */
export function useQueuedEdits(): QueuedEdit[] {
  return useStore(editQueue.store, (state) => state.edits);
}

export function usePendingEdits(): QueuedEdit[] {
  const edits = useQueuedEdits();
  return useMemo(() => edits.filter((edit) => edit.refusal === null), [edits]);
}

export function usePendingShifts(): Shift[] {
  const edits = usePendingEdits();
  return useMemo(() => listEditedShifts(edits), [edits]);
}

export function useHasPendingEdit(shiftId: string): boolean {
  return usePendingEdits().some((edit) => edit.shift.id === shiftId);
}
