import type { ComponentProps } from "react";
import { useUnloadGuard } from "@/hooks/useUnloadGuard";
import { confirmDiscard } from "@/lib/confirm-discard";
import { Sheet } from "./Sheet";

type FormSheetProps = Omit<ComponentProps<typeof Sheet>, "isOpen"> & { isDirty: boolean };

/** A sheet that is open while it is mounted. It asks before closing while `isDirty` is true. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps) {
  useUnloadGuard(isDirty);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return <Sheet isOpen onClose={requestClose} {...sheetProps} />;
}
