import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { createEditQueue } from "@/lib/offline/edit-queue";
import { sendEdit } from "@/lib/offline/send-edit";
import { buildCreateEdit, buildDeleteEdit, buildUpdateEdit } from "@/lib/shifts/submit-edit";
import { buildShift, TEAM, USER } from "../support/records";
import { configureTestServices } from "../support/services";

const RUN_OPTIONS = { seed: 20270308, numRuns: 300 };
const SHIFT_IDS = [randomUUID(), randomUUID(), randomUUID()];
const TEAMMATE_NOTES = "Written by a teammate";

const shiftIndexArbitrary = fc.nat(SHIFT_IDS.length - 1);
// "kill" ends the app after the server has acted and before the queue has stored the outcome.
const faultArbitrary = fc.constantFrom(null, "dropRequest", "loseResponse", "kill");
const ownStepArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom("save", "save", "save", "delete"),
    shiftIndex: shiftIndexArbitrary,
  }),
  fc.record({
    type: fc.constantFrom("flush", "startFlush"),
    faults: fc.array(faultArbitrary, { maxLength: 4 }),
  }),
  fc.record({ type: fc.constant("restart") }),
);
const teammateStepArbitrary = fc.record({
  type: fc.constant("teammateEdit"),
  shiftIndex: shiftIndexArbitrary,
});

/** A phone whose storage outlives the app, which can be killed at any point. */
function createDevice(api) {
  const storedValues = new Map();
  const device = { queue: null, faults: [], launchCount: 0, isRunning: false, launchApp };

  async function launchApp() {
    const launchNumber = ++device.launchCount;
    const guard =
      (operation) =>
      async (...parameters) => {
        if (!device.isRunning || device.launchCount !== launchNumber)
          throw new Error("App was killed");
        return operation(...parameters);
      };
    device.isRunning = true;
    device.queue = createEditQueue({
      storage: {
        getItem: guard((key) => storedValues.get(key) ?? null),
        setItem: guard((key, value) => void storedValues.set(key, value)),
        removeItem: guard((key) => void storedValues.delete(key)),
      },
      sendEdit: guard((edit) => {
        const fault = device.faults.shift() ?? null;
        if (fault === "kill") device.isRunning = false;
        api.fault = fault === "kill" ? null : fault;
        return sendEdit(edit);
      }),
    });
    await device.queue.open(USER.id);
  }

  return device;
}

function buildEdit(type, shiftId, visibleShift, notes) {
  if (!visibleShift)
    return buildCreateEdit({ teamId: TEAM.id }, buildShift({ id: shiftId, notes }), TEAM.timezone);
  if (type === "delete") return buildDeleteEdit(visibleShift);
  return buildUpdateEdit(visibleShift, { ...visibleShift, notes });
}

/** Runs `steps`, then restarts the app on a reliable network and lets the queue drain. */
async function runScenario(steps) {
  const { api } = configureTestServices();
  const device = createDevice(api);
  const savedEdits = [];
  /** Edits that were based on a version that a teammate replaced before they reached the server. */
  const outdatedEditIds = new Set();
  const listPendingEdits = (shiftId) =>
    device.queue.store
      .getState()
      .edits.filter((edit) => !edit.refusal && edit.shift.id === shiftId);

  for (const [stepIndex, { type, shiftIndex, faults }] of steps.entries()) {
    if (type === "restart" || !device.isRunning) await device.launchApp();
    const shiftId = SHIFT_IDS[shiftIndex];
    const storedShift = api.shifts.get(shiftId);
    const visibleShift = listPendingEdits(shiftId).at(-1)?.shift ?? storedShift;

    if (faults) {
      device.faults = [...faults];
      const flush = device.queue.flush();
      if (type === "flush") await flush;
    } else if (type === "teammateEdit" && storedShift) {
      api.shifts.set(shiftId, {
        ...storedShift,
        notes: TEAMMATE_NOTES,
        version: storedShift.version + 1,
      });
      for (const { id } of listPendingEdits(shiftId)) {
        if (!api.appliedKeys.includes(id)) outdatedEditIds.add(id);
      }
    } else if ((type === "save" || type === "delete") && !visibleShift?.deletedAt) {
      const edit = {
        ...buildEdit(type, shiftId, visibleShift, `Step ${stepIndex}`),
        id: randomUUID(),
        refusal: null,
      };
      // A save that a kill interrupts was never acknowledged to the user.
      await device.queue.enqueue(edit).then(
        () => savedEdits.push(edit),
        () => {},
      );
    }
  }

  await device.queue?.flush();
  device.faults = [];
  await device.launchApp();
  await device.queue.flush();
  return { api, savedEdits, outdatedEditIds, remainingEdits: device.queue.store.getState().edits };
}

const createScenarioArbitrary = (stepArbitrary) =>
  fc.array(stepArbitrary, { maxLength: 30, size: "max" });
const sharedScenarioArbitrary = createScenarioArbitrary(
  fc.oneof(
    { weight: 6, arbitrary: ownStepArbitrary },
    { weight: 1, arbitrary: teammateStepArbitrary },
  ),
);

test("edits are applied exactly once and in order despite faults and restarts", () =>
  fc.assert(
    fc.asyncProperty(createScenarioArbitrary(ownStepArbitrary), async (steps) => {
      const { api, savedEdits, remainingEdits } = await runScenario(steps);

      expect(api.appliedKeys).toEqual(savedEdits.map(({ id }) => id));
      expect(remainingEdits).toEqual([]);
    }),
    RUN_OPTIONS,
  ));

test("an edit never overwrites a teammate's change that the user had not seen", () =>
  fc.assert(
    fc.asyncProperty(sharedScenarioArbitrary, async (steps) => {
      const { api, outdatedEditIds } = await runScenario(steps);

      expect(api.appliedKeys.filter((id) => outdatedEditIds.has(id))).toEqual([]);
    }),
    RUN_OPTIONS,
  ));

test("the last edit of each shift is either applied or kept with what the user typed", () =>
  fc.assert(
    fc.asyncProperty(sharedScenarioArbitrary, async (steps) => {
      const { api, savedEdits, remainingEdits } = await runScenario(steps);
      const lastEdits = new Map(savedEdits.map((edit) => [edit.shift.id, edit])).values();

      for (const { id, shift } of [...lastEdits].filter(
        ({ id }) => !api.appliedKeys.includes(id),
      )) {
        expect(remainingEdits.find((edit) => edit.id === id)).toMatchObject({
          shift: { notes: shift.notes },
          refusal: { code: "VERSION_CONFLICT" },
        });
      }
    }),
    RUN_OPTIONS,
  ));
