import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { Shift } from "@rotapin/core/schemas/shifts";
import * as z from "zod";
import { createStore } from "zustand";
import { parseStoredJson } from "@/lib/stored-json";
import { queuedEditSchema, refuseEdit, type QueuedEdit, type Refusal } from "./queued-edit";

const QUEUE_KEY = "rotapin.editQueue";
const QUEUE_FORMAT_VERSION = 1;

const storedQueueSchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  userId: z.string(),
  edits: z.array(queuedEditSchema),
});

export type SendResult = { shift: Shift } | { refusal: Refusal };

interface EditQueueOptions {
  storage: Pick<AsyncStorageStatic, "getItem" | "setItem" | "removeItem">;
  /** Rejects when the outcome is unknown, in which case the edit is sent again later. */
  sendEdit: (edit: QueuedEdit) => Promise<SendResult>;
}

const getRevisionKey = (shift: Shift) => `${shift.id}@${shift.version}`;

/** A durable FIFO of shift edits. An edit is stored before it is sent and removed once answered. */
export function createEditQueue({ storage, sendEdit }: EditQueueOptions) {
  const store = createStore<{ edits: QueuedEdit[] }>(() => ({ edits: [] }));
  /** The version that each of this device's accepted edits produced, by `getRevisionKey`. */
  const producedVersions = new Map<string, number>();
  let ownerId: string | null = null;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let activeFlush: Promise<void> | null = null;

  /** Each update starts from storage, not memory, because browser tabs share one queue. */
  function updateEdits(update: (edits: QueuedEdit[]) => QueuedEdit[]): Promise<void> {
    const userId = ownerId;
    const write = lastWrite.then(async () => {
      const stored = parseStoredJson(await storage.getItem(QUEUE_KEY), storedQueueSchema);
      const edits = update(stored?.userId === userId ? stored.edits : []);
      const json = JSON.stringify({ version: QUEUE_FORMAT_VERSION, userId, edits });
      await (edits.length > 0 ? storage.setItem(QUEUE_KEY, json) : storage.removeItem(QUEUE_KEY));
      store.setState({ edits });
    });
    lastWrite = write.catch(() => undefined);
    return write;
  }

  /** Moves `edit` past the user's own accepted edits, so that it does not conflict with them. */
  function rebaseEdit(edit: QueuedEdit): QueuedEdit {
    const version = producedVersions.get(getRevisionKey(edit.shift));
    if (version === undefined || version === edit.shift.version) return edit;
    return rebaseEdit({ ...edit, shift: { ...edit.shift, version } });
  }

  function recordResult(sent: QueuedEdit, result: SendResult): Promise<void> {
    return updateEdits((edits) => {
      if ("refusal" in result) return refuseEdit(edits, sent, result.refusal);
      producedVersions.set(getRevisionKey(sent.shift), result.shift.version);
      return edits.filter(({ id }) => id !== sent.id).map(rebaseEdit);
    });
  }

  const findNextEdit = () => store.getState().edits.find((edit) => edit.refusal === null);

  async function sendPendingEdits(): Promise<void> {
    for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
      await recordResult(edit, await sendEdit(edit));
    }
  }

  return {
    store,

    /** Loads the edits of `userId` and deletes those of any other user. */
    open(userId: string): Promise<void> {
      ownerId = userId;
      return updateEdits((edits) => edits);
    },

    enqueue: (edit: QueuedEdit) => updateEdits((edits) => [...edits, rebaseEdit(edit)]),

    remove: (editId: string) => updateEdits((edits) => edits.filter(({ id }) => id !== editId)),

    removeTeam: (teamId: string) =>
      updateEdits((edits) => edits.filter(({ shift }) => shift.teamId !== teamId)),

    clear: () => updateEdits(() => []),

    /** Sends pending edits in order. It stops at the first unknown outcome and never rejects. */
    flush(): Promise<void> {
      activeFlush ??= sendPendingEdits()
        .catch(() => undefined)
        .finally(() => (activeFlush = null));
      return activeFlush;
    },
  };
}
