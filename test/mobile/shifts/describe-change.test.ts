import { describeChange } from "@/lib/shifts/describe-change";
import { buildShift, MEMBERS, TEAM, USER } from "../support/records";

const before = buildShift();
const theo = { assigneeId: MEMBERS[1].userId, assigneeName: "Theo" };
const sana = { assigneeId: "sana", assigneeName: "Sana" };

const buildEdit = (fields) => ({ kind: "edited", after: { ...before, ...fields } });
const buildReassignment = (fields, cause = "manual") => ({
  ...buildEdit(fields),
  kind: "reassigned",
  cause,
});

test.each([
  [
    "Theo added this shift in an import",
    { kind: "created", cause: "import", version: 1, before: null, after: before },
  ],
  ["Theo deleted this shift", { kind: "deleted", after: null }],
  [
    "Theo moved it 1 hour 30 minutes earlier",
    buildEdit({ start: "2027-03-09T07:30:00.000Z", end: "2027-03-09T15:30:00.000Z" }),
  ],
  [
    "Theo moved it to Wed 10 Mar",
    buildEdit({ start: "2027-03-10T09:00:00.000Z", end: "2027-03-10T17:00:00.000Z" }),
  ],
  ["Theo changed the end time", buildEdit({ end: "2027-03-09T18:00:00.000Z" })],
  ["Theo changed the role", buildEdit({ roleLabel: "Bar" })],
  ["Theo gave this shift to Sana", buildReassignment(sana)],
  ["Theo took this shift", buildReassignment(theo)],
  [
    "Sana took this shift as cover, approved by Theo",
    { ...buildReassignment(sana, "cover"), isApproval: true },
  ],
  [
    "Theo got this shift in a swap, approved by Theo",
    { ...buildReassignment(theo, "swap"), isApproval: true },
  ],
  ["Theo got this shift in a swap, confirmed by Theo", buildReassignment(theo, "swap")],
])("describes a change as: %s", (expected, overrides) => {
  const change = {
    actorId: theo.assigneeId,
    actorName: "Theo",
    cause: "manual",
    version: 2,
    before,
    ...overrides,
  };

  expect(describeChange(change, USER.id, TEAM.timezone)).toBe(expected);
});
