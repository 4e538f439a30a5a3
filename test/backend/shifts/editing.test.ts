import { randomUUID } from "node:crypto";
import { shiftChangeSchema, shiftSchema } from "@rotapin/core/schemas/shifts";
import { beforeEach, describe, expect, test } from "vitest";
import { createShift, createTeam, listShifts } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, admin, member;

beforeEach(async () => {
  const created = await createTeam(server, { memberNames: ["Theo Brask"] });
  ({ team, admin } = created);
  [member] = created.members;
});

const patchShift = (user, { id, version }, fields, headers?) =>
  user.request("PATCH", `/shifts/${id}`, { version, ...fields }, headers);
const getHistory = (shift) => admin.get(`/shifts/${shift.id}/changes`);
const buildInput = (fields?) => ({
  teamId: team.id,
  assigneeId: admin.id,
  start: "2027-03-08T09:00:00Z",
  end: "2027-03-08T17:00:00Z",
  ...fields,
});

describe("creating", () => {
  test("returns the same shift as a later read", async () => {
    const shift = await createShift(admin, team, { assignee: member, roleLabel: "Bar" });
    expect(await listShifts(member, team)).toEqual([shiftSchema.parse(shift)]);
  });

  test("stores the instant that an offset denotes", async () => {
    const { id } = await admin.post("/shifts", buildInput({ start: "2027-03-08T09:00:00+02:00" }));
    const record = await server.db.shift.findUnique({ where: { id } });
    expect(record.start.toISOString()).toBe("2027-03-08T07:00:00.000Z");
  });

  test("accepts exactly 24 hours", async () => {
    const shift = await admin.post("/shifts", buildInput({ end: "2027-03-09T09:00:00Z" }));
    expect(shift.end).toBe("2027-03-09T09:00:00.000Z");
  });

  test.each([
    ["an end equal to the start", { end: "2027-03-08T09:00:00Z" }],
    ["an end before the start", { end: "2027-03-08T06:00:00Z" }],
    ["more than 24 hours", { end: "2027-03-09T09:01:00Z" }],
    ["an instant without an offset", { start: "2027-03-08T09:00:00" }],
    ["a role label of 41 characters", { roleLabel: "x".repeat(41) }],
    ["a NUL character", { notes: "a\0b" }],
    ["an unpaired surrogate", { notes: "\uD83D" }],
    ["an assignee outside the team", { assigneeId: randomUUID() }],
  ])("rejects %s", async (_description, fields) => {
    const { status, error } = await admin.request("POST", "/shifts", buildInput(fields));
    expect([status, error.code]).toEqual([400, "INVALID_INPUT"]);
  });

  test("creates one shift when a request with an id is repeated", async () => {
    const id = randomUUID();
    await Promise.all([createShift(admin, team, { id }), createShift(admin, team, { id })]);
    expect(await listShifts(admin, team)).toMatchObject([{ id, version: 1 }]);
  });

  test("does not overwrite another team's shift that has the same id", async () => {
    const other = await createTeam(server);
    const otherShift = await createShift(other.admin, other.team);
    const { status } = await admin.request("POST", "/shifts", buildInput({ id: otherShift.id }));
    expect(status).toBe(409);
    expect(await listShifts(other.admin, other.team)).toEqual([otherShift]);
  });
});

describe("editing", () => {
  test("keeps the fields that the request omits", async () => {
    const shift = await createShift(admin, team, { roleLabel: "Bar", notes: "Keys" });
    const { data } = await patchShift(admin, shift, { notes: null });
    expect(data).toMatchObject({ roleLabel: "Bar", notes: null, start: shift.start, version: 2 });
  });

  test("lets exactly one of several concurrent edits win", async () => {
    const shift = await createShift(admin, team);
    const responses = await Promise.all(
      ["a", "b", "c"].map((notes) => patchShift(admin, shift, { notes })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test("writes nothing when nothing changes", async () => {
    const shift = await createShift(admin, team, { roleLabel: "Bar" });
    const { data } = await patchShift(admin, shift, { roleLabel: " Bar ", notes: "" });
    expect(data).toEqual(shift);
    expect(await getHistory(shift)).toHaveLength(1);
  });

  test("returns the first result to a retry with the same idempotency key", async () => {
    const shift = await createShift(admin, team);
    const headers = { "Idempotency-Key": randomUUID() };
    const first = await patchShift(admin, shift, { notes: "Keys" }, headers);
    const retry = await patchShift(admin, shift, { notes: "Keys" }, headers);
    expect(retry.data).toEqual(first.data);
    expect(await getHistory(shift)).toHaveLength(2);
  });

  test("rejects an idempotency key that is reused for another edit", async () => {
    const shift = await createShift(admin, team);
    const headers = { "Idempotency-Key": randomUUID() };
    await patchShift(admin, shift, { notes: "Keys" }, headers);
    const { error } = await patchShift(admin, shift, { notes: "Till" }, headers);
    expect(error.code).toBe("IDEMPOTENCY_KEY_REUSED");
  });

  test("rejects an edit to a deleted shift", async () => {
    const shift = await createShift(admin, team);
    const deletedShift = await admin.delete(`/shifts/${shift.id}?version=1`);
    expect((await patchShift(admin, deletedShift, { notes: "Keys" })).status).toBe(409);
  });

  test("rejects a deletion with a stale version", async () => {
    const shift = await createShift(admin, team);
    await patchShift(admin, shift, { notes: "Keys" });
    expect((await admin.request("DELETE", `/shifts/${shift.id}?version=1`)).status).toBe(409);
  });
});

describe("a member", () => {
  test("edits their own shift", async () => {
    const shift = await createShift(member, team);
    expect((await patchShift(member, shift, { notes: "Late" })).status).toBe(200);
  });

  test("cannot take someone else's shift", async () => {
    const shift = await createShift(admin, team);
    expect((await patchShift(member, shift, { assigneeId: member.id })).status).toBe(403);
  });

  test("cannot give their shift away", async () => {
    const shift = await createShift(member, team);
    expect((await patchShift(member, shift, { assigneeId: null })).status).toBe(403);
  });

  test("cannot create a shift for someone else", async () => {
    expect((await member.request("POST", "/shifts", buildInput())).status).toBe(403);
  });
});

test("history records each change with its before and after, newest first", async () => {
  const shift = await createShift(admin, team);
  await patchShift(admin, shift, { roleLabel: "Bar" });
  await patchShift(admin, { ...shift, version: 2 }, { assigneeId: member.id });
  await member.delete(`/shifts/${shift.id}?version=3`);
  expect(shiftChangeSchema.array().parse(await getHistory(shift))).toMatchObject([
    { kind: "deleted", actorName: "Theo Brask", after: null },
    {
      kind: "reassigned",
      before: { assigneeName: "Maya Okoro" },
      after: { assigneeName: "Theo Brask" },
    },
    { kind: "edited", before: { roleLabel: null }, after: { roleLabel: "Bar" } },
    { kind: "created", actorName: "Maya Okoro", before: null },
  ]);
});

test("a range includes a shift that started before it and excludes one that only touches it", async () => {
  const date = "2027-01-10";
  const overnight = await createShift(admin, team, { date, start: "22:00", end: "06:00" });
  await createShift(admin, team, { date, start: "16:00", end: "00:00" });
  expect(await listShifts(admin, team, "2027-01-11")).toEqual([overnight]);
});
