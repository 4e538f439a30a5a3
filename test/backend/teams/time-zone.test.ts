import { beforeEach, expect, test } from "vitest";
import { addMember, createShift, createTeam } from "../../support/factories";
import { requestSwap } from "../../support/swap-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, admin, pastShift, futureShift;

beforeEach(async () => {
  server.clock.set("2027-03-01T12:00:00Z");
  ({ team, admin } = await createTeam(server, { timezone: "Europe/London" }));
  pastShift = await createShift(admin, team, { date: "2027-02-20" });
  futureShift = await createShift(admin, team, { date: "2027-03-08" });
});

const changeTimeZone = (timezone) => admin.request("PATCH", `/teams/${team.id}`, { timezone });

test("future shifts keep their wall-clock times", async () => {
  await changeTimeZone("America/New_York");
  expect(await admin.get(`/shifts/${futureShift.id}`)).toMatchObject({
    start: "2027-03-08T14:00:00.000Z",
    end: "2027-03-08T22:00:00.000Z",
  });
});

test("past shifts keep their instants", async () => {
  await changeTimeZone("America/New_York");
  expect(await admin.get(`/shifts/${pastShift.id}`)).toEqual(pastShift);
});

test("the preview counts moved shifts and those in a skipped hour, and writes nothing", async () => {
  await createShift(admin, team, { date: "2027-03-14", start: "02:30", end: "08:00" });
  const preview = await admin.get(`/teams/${team.id}/timezone-preview?timezone=America/New_York`);
  expect(preview).toEqual({ shiftCount: 2, adjustedShiftCount: 1, cancelledRequestCount: 0 });
  expect(await admin.get(`/shifts/${futureShift.id}`)).toEqual(futureShift);
});

test("an unknown zone is rejected", async () => {
  expect((await changeTimeZone("Mars/Olympus")).status).toBe(400);
});

test("a shift that was entered offline in the previous zone keeps its wall-clock times", async () => {
  await changeTimeZone("America/New_York");
  const shift = await createShift(admin, team, {
    date: "2027-03-09",
    entryTimeZone: "Europe/London",
  });
  expect(shift).toMatchObject({
    start: "2027-03-09T14:00:00.000Z",
    end: "2027-03-09T22:00:00.000Z",
  });
});

test("24 hours that read 09:00–10:00 across a clock change stay 24 hours", async () => {
  const interval = { start: "2027-03-27T09:00:00Z", end: "2027-03-28T09:00:00Z" };
  await admin.patch(`/shifts/${futureShift.id}`, { version: 1, ...interval });
  await changeTimeZone("America/New_York");

  expect(await admin.get(`/shifts/${futureShift.id}`)).toMatchObject({
    start: "2027-03-27T13:00:00.000Z",
    end: "2027-03-28T13:00:00.000Z",
  });
});

test("the preview does not count a swap that has expired", async () => {
  const member = await addMember(server, team, "Theo Brask");
  await requestSwap(member, await createShift(member, team, { date: "2027-03-10" }), futureShift);
  server.clock.set(futureShift.start);

  const preview = await admin.get(`/teams/${team.id}/timezone-preview?timezone=America/New_York`);
  expect(preview).toMatchObject({ shiftCount: 1, cancelledRequestCount: 0 });
});
