import { beforeEach, expect, test } from "vitest";
import { createShift, createTeam, getTeamDate } from "../../support/factories";
import { createTimeOff } from "../../support/planning-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, admin, theo, priya, timeOff;

beforeEach(async () => {
  const created = await createTeam(server, { memberNames: ["Theo Brask", "Priya Nandal"] });
  ({ team, admin } = created);
  [theo, priya] = created.members;
  timeOff = await createTimeOff(theo, team, { reason: "Surgery" });
});

const getLatestAlert = async (user) => (await user.get("/alerts"))[0];

test("a request alerts admins", async () => {
  expect(await getLatestAlert(admin)).toMatchObject({
    title: "Theo Brask asked for time off",
    target: { screen: "timeOff" },
  });
});

test("the alert omits the reason, since it can show on a lock screen", async () => {
  expect(JSON.stringify(await getLatestAlert(admin))).not.toContain("Surgery");
});

test.each([
  ["approve", "approved"],
  ["reject", "rejected"],
  ["cancel", "cancelled"],
])("the requester is alerted when an admin chooses %s", async (action, status) => {
  await admin.post(`/time-off/${timeOff.id}/${action}`);
  expect((await getLatestAlert(theo)).title).toBe(`Maya Okoro ${status} your time off`);
});

test("an approval says that shifts in that time remain", async () => {
  await createShift(theo, team, { date: timeOff.startDate });
  await createShift(theo, team, { date: getTeamDate(team, 20) });
  await admin.post(`/time-off/${timeOff.id}/approve`);
  expect((await getLatestAlert(theo)).body).toContain("You still have 1 shift in that time.");
});

test("the requester's cancellation alerts admins", async () => {
  await theo.post(`/time-off/${timeOff.id}/cancel`);
  expect((await getLatestAlert(admin)).title).toBe("Theo Brask cancelled their time off");
});

test("teammates are not alerted", async () => {
  await admin.post(`/time-off/${timeOff.id}/approve`);
  expect(await priya.get("/alerts")).toEqual([]);
});
