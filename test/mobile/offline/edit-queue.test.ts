import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createEditQueue } from "@/lib/offline/edit-queue";
import { sendEdit } from "@/lib/offline/send-edit";
import { buildUpdateEdit } from "@/lib/shifts/submit-edit";
import { createMemoryApi } from "../support/memory-api";
import { buildShift, USER } from "../support/records";
import { configureTestServices } from "../support/services";
import storedQueueVersion1 from "./stored-queue-v1.json";

async function openQueue(userId = USER.id) {
  const queue = createEditQueue({ storage: AsyncStorage, sendEdit });
  await queue.open(userId);
  return queue;
}

async function setUpQueue(shifts) {
  const { api } = configureTestServices({ api: createMemoryApi(shifts) });
  return { api, queue: await openQueue() };
}

function buildEdit(base, changes) {
  return { ...buildUpdateEdit(base, { ...base, ...changes }), id: randomUUID(), refusal: null };
}

const getEdits = (queue) => queue.store.getState().edits;

test("an edit begun before my previous one synced does not conflict with it", async () => {
  const shift = buildShift();
  const { api, queue } = await setUpQueue([shift]);
  const firstEdit = buildEdit(shift, { roleLabel: "Bar" });
  await queue.enqueue(firstEdit);
  await queue.flush();

  await queue.enqueue(buildEdit(firstEdit.shift, { notes: "Keys" }));
  await queue.flush();

  expect(api.shifts.get(shift.id)).toMatchObject({ roleLabel: "Bar", notes: "Keys", version: 3 });
});

test("a refused edit is kept and the queue goes on", async () => {
  const [stale, current] = [buildShift(), buildShift()];
  const { api, queue } = await setUpQueue([{ ...stale, version: 2 }, current]);
  await queue.enqueue(buildEdit(stale, { notes: "Refused" }));
  await queue.enqueue(buildEdit(current, { notes: "Accepted" }));

  await queue.flush();

  expect(getEdits(queue)).toMatchObject([
    { shift: { notes: "Refused" }, refusal: { code: "VERSION_CONFLICT" } },
  ]);
  expect(api.shifts.get(current.id).notes).toBe("Accepted");
});

test("two conflicting edits of one shift are kept as one", async () => {
  const shift = buildShift();
  const { queue } = await setUpQueue([{ ...shift, version: 2 }]);
  const firstEdit = buildEdit(shift, { roleLabel: "Bar" });
  await queue.enqueue(firstEdit);
  await queue.enqueue(buildEdit(firstEdit.shift, { notes: "Keys" }));

  await queue.flush();

  expect(getEdits(queue)).toMatchObject([
    { shift: { roleLabel: "Bar", notes: "Keys" }, changedFields: ["roleLabel", "notes"] },
  ]);
});

test("a 401 leaves edits pending for the same user", async () => {
  const shift = buildShift();
  const { api, queue } = await setUpQueue([shift]);
  await queue.enqueue(buildEdit(shift, { notes: "Keys" }));
  api.isTokenRevoked = true;

  await queue.flush();

  expect(getEdits(await openQueue())).toMatchObject([{ refusal: null }]);
});

test("another user's sign-in deletes the stored edits", async () => {
  const { queue } = await setUpQueue([]);
  await queue.enqueue(buildEdit(buildShift(), { notes: "Keys" }));

  expect(getEdits(await openQueue(randomUUID()))).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("two browser tabs keep each other's edits", async () => {
  const [firstTab, secondTab] = [await openQueue(), await openQueue()];

  await firstTab.enqueue(buildEdit(buildShift(), { notes: "First" }));
  await secondTab.enqueue(buildEdit(buildShift(), { notes: "Second" }));

  expect(getEdits(await openQueue()).map(({ shift }) => shift.notes)).toEqual(["First", "Second"]);
});

test("an edit that cannot be stored is rejected, not shown as queued", async () => {
  const queue = await openQueue();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await expect(queue.enqueue(buildEdit(buildShift(), { notes: "Keys" }))).rejects.toThrow();

  expect(getEdits(queue)).toEqual([]);
});

test("a queue stored in format version 1 is replayed", async () => {
  await AsyncStorage.setItem("rotapin.editQueue", JSON.stringify(storedQueueVersion1));
  const { api, queue } = await setUpQueue([]);

  await queue.flush();

  expect([...api.shifts.values()]).toMatchObject([
    { roleLabel: "Bakery", notes: "Bring the keys" },
  ]);
});
