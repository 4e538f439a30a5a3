import { expect, test } from "vitest";
import { buildInterval, getTeamDate } from "../../support/factories";
import { getTeamChannel } from "../../support/socket-client";
import {
  createSwapFixture,
  requestCover,
  requestSwap,
  sendAction,
} from "../../support/swap-factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
const createFixture = () => createSwapFixture(server, { requireApproval: true });

/** Runs `operation` and returns the alerts that it caused, keyed by each recipient's fixture name. */
async function collectAlerts(fixture, operation) {
  await server.db.alert.deleteMany({ where: { teamId: fixture.team.id } });
  await operation();
  const alertsByName = {};
  for (const name of ["admin", "jonas", "priya", "sana"]) {
    alertsByName[name] = await fixture[name].get("/alerts");
  }
  return alertsByName;
}

const NO_ALERTS = { admin: [], jonas: [], priya: [], sana: [] };
const matchAlert = (title, bodyText = "") => [{ title, body: expect.stringContaining(bodyText) }];

async function createOfferedCover({ jonas, sana, jonasShift }) {
  const request = await requestCover(jonas, jonasShift);
  await sendAction(sana, request, "offer");
  return request;
}

test("a new swap alerts only its target user, about their own shift", async () => {
  const fixture = await createFixture();
  const { jonas, jonasShift, priyaShift } = fixture;
  const alerts = await collectAlerts(fixture, () => requestSwap(jonas, jonasShift, priyaShift));
  expect(alerts).toMatchObject({
    ...NO_ALERTS,
    priya: [{ title: "Jonas Welde wants to swap shifts with you", shiftId: priyaShift.id }],
  });
});

test("an offer that needs approval alerts the requester and the admins", async () => {
  const fixture = await createFixture();
  expect(await collectAlerts(fixture, () => createOfferedCover(fixture))).toMatchObject({
    ...NO_ALERTS,
    admin: [{ title: "A request needs your approval", target: { tab: "approval" } }],
    jonas: matchAlert(
      "Sana Kade offered to take your shift",
      "still yours until an admin approves",
    ),
  });
});

test("an offer that needs no approval alerts only the requester", async () => {
  const fixture = await createSwapFixture(server);
  expect(await collectAlerts(fixture, () => createOfferedCover(fixture))).toMatchObject({
    ...NO_ALERTS,
    jonas: matchAlert("Sana Kade took your shift"),
  });
});

test("approval gives each party one alert", async () => {
  const fixture = await createFixture();
  const request = await createOfferedCover(fixture);
  const alerts = await collectAlerts(fixture, () => sendAction(fixture.admin, request, "approve"));
  const expectedAlerts = matchAlert("Maya Okoro approved the cover request");
  expect(alerts).toMatchObject({ ...NO_ALERTS, jonas: expectedAlerts, sana: expectedAlerts });
});

test("rejection tells each party whether they work the shift", async () => {
  const fixture = await createFixture();
  const request = await createOfferedCover(fixture);
  const alerts = await collectAlerts(fixture, () => sendAction(fixture.admin, request, "reject"));
  const title = "Maya Okoro rejected the cover request";
  expect(alerts).toMatchObject({
    ...NO_ALERTS,
    jonas: matchAlert(title, "This shift is still yours"),
    sana: matchAlert(title, "You're not working this shift"),
  });
});

test("an edit tells both parties that the request was cancelled", async () => {
  const fixture = await createFixture();
  const { team, admin, jonasShift } = fixture;
  await createOfferedCover(fixture);
  const interval = buildInterval(team, getTeamDate(team, 1), "10:00", "18:00");
  const alerts = await collectAlerts(fixture, () =>
    admin.patch(`/shifts/${jonasShift.id}`, { version: 1, ...interval }),
  );
  // The assignee's notice does not repeat the time that the edit replaced.
  const assigneeNotice = "The cover request was cancelled. A shift in it was changed.";
  expect(alerts).toMatchObject({
    ...NO_ALERTS,
    jonas: matchAlert(expect.any(String), assigneeNotice),
    sana: matchAlert("The cover request was cancelled"),
  });
});

test("expiry alerts each party once", async () => {
  const fixture = await createFixture();
  await createOfferedCover(fixture);
  const alerts = await collectAlerts(fixture, async () => {
    server.clock.set(fixture.jonasShift.start);
    await Promise.all([server.runJob("expireSwapRequests"), server.runJob("expireSwapRequests")]);
  });
  const expectedAlerts = matchAlert("The cover request expired");
  expect(alerts).toMatchObject({ ...NO_ALERTS, jonas: expectedAlerts, sana: expectedAlerts });
});

test("a cover request is posted to team chat with its note", async () => {
  const { team, jonas, sana, jonasShift } = await createFixture();
  const request = await requestCover(jonas, jonasShift, { note: "Anyone free?" });
  const channel = await getTeamChannel(sana, team);
  expect(await sana.get(`/conversations/${channel.id}/messages`)).toMatchObject([
    { authorId: jonas.id, swapRequestId: request.id, body: "Anyone free?" },
  ]);
});
