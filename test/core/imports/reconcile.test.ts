import { isWrite, reconcileSheet } from "@rotapin/core/imports/reconcile";
import fc from "fast-check";
import { expect, test } from "vitest";

const PROPERTY_OPTIONS = { seed: 20270308, numRuns: 1000 };

// Few distinct values, so that generated shifts often collide on person, date and times.
const MEMBERS = ["Ana", "Ben", "Cy"].map((name) => ({ memberId: `id-${name}`, name }));
const PEOPLE = [...MEMBERS, { memberId: null, name: "Sam K" }, { memberId: null, name: "" }];
const DATES = ["2027-03-08", "2027-03-09"];
const TIMES = [
  { start: "09:00", end: "17:00" },
  { start: "10:00", end: "18:00" },
  { start: "22:00", end: "06:00" },
];

const wallShiftArbitrary = fc
  .tuple(
    fc.constantFrom(...PEOPLE),
    fc.constantFrom(...DATES),
    fc.constantFrom(...TIMES),
    fc.constantFrom(null, "Bar", "Floor"),
  )
  .map(([person, date, times, roleLabel]) => ({ ...person, date, ...times, roleLabel }));
const rowsArbitrary = fc.array(wallShiftArbitrary, { maxLength: 10 });

/** A published sheet, followed by any swaps, edits, deletions, manual shifts and partial covers. */
const shiftsArbitrary = fc
  .array(
    fc
      .tuple(wallShiftArbitrary, wallShiftArbitrary)
      .chain(([baseline, other]) =>
        fc.constantFrom(
          { baseline, current: baseline },
          { baseline, current: { ...baseline, memberId: other.memberId, name: other.name } },
          { baseline, current: other },
          { baseline, current: baseline, isDeleted: true },
          { baseline, current: baseline, isManual: true },
          { baseline, current: other, isManual: true },
          { baseline: null, current: other, isManual: true },
        ),
      ),
    { maxLength: 10 },
  )
  .map((shifts) => shifts.map(buildShift));

function buildShift(fields, index) {
  return {
    id: `shift-${index}`,
    version: 1,
    isDeleted: false,
    isManual: false,
    partShiftIds: [],
    resolution: null,
    ...fields,
  };
}

function reconcileRows(rows, shifts, scope = {}) {
  const sheetRows = rows.map((row, index) => ({
    ...row,
    id: `row-${index}`,
    printedName: row.name,
  }));
  return reconcileSheet(
    { rows: sheetRows, people: PEOPLE, dates: DATES, unreadCells: [], ...scope },
    shifts,
  );
}

/** The stored shifts after `rows` are published. */
function publishRows(rows, shifts) {
  const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  return reconcileRows(rows, shifts).flatMap(({ outcome, shift, result }, index) => {
    const storedShift = shiftsById.get(shift?.id) ?? buildShift({}, shifts.length + index);
    if (index >= rows.length) return outcome === "removed" ? [] : storedShift;
    const current = result ?? storedShift.current;
    return { ...storedShift, baseline: rows[index], current, isDeleted: !result, isManual: false };
  });
}

function checkProperty(predicate) {
  fc.assert(fc.property(shiftsArbitrary, rowsArbitrary, predicate), PROPERTY_OPTIONS);
}

test("accounts for every row once and for every shift at most once", () => {
  checkProperty((shifts, rows) => {
    const comparisons = reconcileRows(rows, shifts);
    const shiftIds = comparisons.flatMap(({ shift }) => shift?.id ?? []);

    expect(comparisons.flatMap(({ rowId }) => rowId ?? [])).toEqual(
      rows.map((_, index) => `row-${index}`),
    );
    expect(new Set(shiftIds).size).toBe(shiftIds.length);
  });
});

test("the earlier sheet writes nothing, whatever happened in the app since", () => {
  checkProperty((shifts) => {
    const rows = shifts.filter(({ isManual }) => !isManual).map(({ baseline }) => baseline);

    expect(reconcileRows(rows.reverse(), shifts).filter(isWrite)).toEqual([]);
  });
});

test("an export of the current schedule writes nothing", () => {
  checkProperty((shifts) => {
    const rows = shifts.filter(({ isDeleted }) => !isDeleted).map(({ current }) => current);

    expect(reconcileRows(rows.reverse(), shifts).filter(isWrite)).toEqual([]);
  });
});

test("publishing is idempotent", () => {
  checkProperty((shifts, rows) => {
    expect(reconcileRows(rows, publishRows(rows, shifts)).filter(isWrite)).toEqual([]);
  });
});

test("without edits in the app, the schedule ends up with the sheet's people and times", () => {
  const describeAll = (states) =>
    states.map(({ name, date, start, end }) => `${name} ${date} ${start} ${end}`).sort();
  checkProperty((shifts, rows) => {
    const uneditedShifts = shifts.map(({ current }, index) =>
      buildShift({ baseline: current, current }, index),
    );

    const schedule = publishRows(rows, uneditedShifts).map(({ current }) => current);

    expect(describeAll(schedule)).toEqual(describeAll(rows));
  });
});

test("never reverts a reassignment, a deletion or a manual shift by default", () => {
  checkProperty((shifts, rows) => {
    for (const { shift, result } of reconcileRows(rows, shifts).filter(({ shift }) => shift)) {
      const { baseline, current, isDeleted, isManual } = shifts.find(({ id }) => id === shift.id);
      if (isDeleted) expect(result).toBeNull();
      else if (isManual) expect(result).toMatchObject({ name: current.name, start: current.start });
      else if (baseline.name !== current.name) expect(result.name).toBe(current.name);
    }
  });
});

test("removes nothing outside the sheet's people and dates", () => {
  checkProperty((shifts) => {
    const comparisons = reconcileRows([], shifts, { people: [MEMBERS[0]], dates: [DATES[0]] });

    for (const { shift } of comparisons.filter(isWrite)) {
      expect(shift).toMatchObject({ ...MEMBERS[0], date: DATES[0] });
    }
  });
});

const ANA_DAY = { ...MEMBERS[0], date: DATES[0], ...TIMES[0], roleLabel: null };
const ANA_NIGHT = { ...ANA_DAY, ...TIMES[2] };

test("pairs each half of a split shift with the row that it overlaps", () => {
  const shifts = [ANA_DAY, ANA_NIGHT].map((state, index) =>
    buildShift({ baseline: state, current: state }, index),
  );

  expect(reconcileRows([{ ...ANA_NIGHT, start: "21:00" }], shifts)).toMatchObject([
    { outcome: "changed", shift: { id: "shift-1" } },
    { outcome: "removed", shift: { id: "shift-0" } },
  ]);
});

test("adds the row beside the shift when the admin keeps both", () => {
  const shift = buildShift({ baseline: ANA_DAY, current: ANA_DAY, resolution: "both" }, 0);

  expect(reconcileRows([ANA_NIGHT], [shift])).toMatchObject([
    { outcome: "added" },
    { outcome: "kept" },
  ]);
});

test("recognizes an exported shift whose name fits two members", () => {
  const shift = buildShift({ baseline: ANA_DAY, current: ANA_DAY, isManual: true }, 0);
  const unmatchedAna = { memberId: null, name: "Ana" };

  expect(
    reconcileRows([{ ...ANA_DAY, ...unmatchedAna }], [shift], { people: [unmatchedAna] }),
  ).toMatchObject([{ outcome: "unchanged" }]);
});

const BEN_DAY = { ...ANA_DAY, ...MEMBERS[1] };
const CY_DAY = { ...ANA_DAY, ...MEMBERS[2] };
const ANA_SHIFT = buildShift({ baseline: ANA_DAY, current: ANA_DAY }, 0);

const listOutcomes = (comparisons) => comparisons.map(({ outcome }) => outcome);

test("reassigns a shift when only its person differs", () => {
  expect(reconcileRows([BEN_DAY], [ANA_SHIFT])).toMatchObject([
    { outcome: "changed", shift: { id: ANA_SHIFT.id }, result: BEN_DAY, canKeepBoth: true },
  ]);
});

test("does not reassign a shift when the admin keeps both", () => {
  const comparisons = reconcileRows([BEN_DAY], [{ ...ANA_SHIFT, resolution: "both" }]);

  expect(listOutcomes(comparisons)).toEqual(["added", "kept"]);
});

test.each([
  ["is not on the sheet", { people: [MEMBERS[1]] }],
  ["has an unread cell", { unreadCells: [ANA_DAY] }],
])("does not reassign the shift of a person who %s", (_condition, scope) => {
  expect(listOutcomes(reconcileRows([BEN_DAY], [ANA_SHIFT], scope))).toEqual(["added"]);
});

test("does not reassign a shift that fits two rows", () => {
  const comparisons = reconcileRows([BEN_DAY, CY_DAY], [ANA_SHIFT]);

  expect(listOutcomes(comparisons)).toEqual(["added", "added", "removed"]);
});

test("lists the parts that successive covers split off a listed shift", () => {
  const shifts = [
    { ...ANA_SHIFT, partShiftIds: ["shift-1"] },
    { baseline: null, current: BEN_DAY, isManual: true, partShiftIds: ["shift-2"] },
    { baseline: null, current: CY_DAY, isManual: true },
  ].map(buildShift);

  const comparisons = reconcileRows([ANA_DAY], shifts, { people: [MEMBERS[0]] });

  expect(listOutcomes(comparisons)).toEqual(["unchanged", "kept", "kept"]);
});

test("does not remove a covered part that another sheet lists", () => {
  const shifts = [
    { ...ANA_SHIFT, partShiftIds: ["shift-1"] },
    { baseline: BEN_DAY, current: BEN_DAY },
  ].map(buildShift);

  const comparisons = reconcileRows([ANA_DAY], shifts, { people: [MEMBERS[0]] });

  expect(listOutcomes(comparisons)).toEqual(["unchanged"]);
});
