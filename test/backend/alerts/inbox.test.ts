import { queueNotice } from "@rotapin/backend/lib/alerts/queue";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { beforeEach, describe, expect, test } from "vitest";
import { createShift } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";
import { createCafe, editShift, listAlertTitles, runAsAdmin, TOMORROW } from "./support";

const server = setUpTestServer();
let cafe, team, admin, theo, priya, jonas, shift;

beforeEach(async () => {
  cafe = await createCafe(server);
  ({ team, admin, theo, priya, jonas } = cafe);
  shift = await createShift(admin, team, { assignee: theo, date: TOMORROW });
});

function sendNotice(user, title) {
  return runAsAdmin(server, cafe, async (transaction) =>
    queueNotice(transaction, [user.id], { title, target: { screen: "schedule" } }),
  );
}

test("reading an alert also marks it as seen", async () => {
  const [alert] = await theo.get("/alerts");
  await theo.post("/alerts/read", { alertIds: [alert.id] });
  expect(await theo.get("/alerts")).toMatchObject([
    { seenAt: expect.any(String), readAt: expect.any(String) },
  ]);
});

test("removal deletes the member's alerts of that team only", async () => {
  const otherTeam = await admin.post("/teams", { name: "Ward 7", timezone: "Europe/London" });
  await theo.post("/teams/join", { code: otherTeam.joinCode });
  await createShift(admin, otherTeam, { assignee: theo, date: TOMORROW });
  await admin.delete(`/teams/${team.id}/members/${theo.id}`);
  expect(await theo.get("/alerts")).toMatchObject([{ teamName: "Ward 7" }]);
});

describe("deleting an account", () => {
  test("erases its current and earlier names from other people's alerts", async () => {
    await editShift(admin, shift, { assigneeId: priya.id });
    await sendNotice(theo, "Priya Nandal's request was approved");
    await priya.patch("/me", { displayName: "Priya (bar)" });
    await priya.delete("/me");

    expect(await listAlertTitles(theo)).toEqual([
      "Former member's request was approved",
      "Your shift went to Former member",
      "You have a new shift",
    ]);
    const where = { teamId: team.id };
    const storedAlerts = await server.db.alert.findMany({ where });
    const storedEvents = await server.db.teamEvent.findMany({ where });
    expect(JSON.stringify([storedAlerts, storedEvents])).not.toContain("Priya");
  });

  test("leaves longer names and words that contain its name", async () => {
    await jonas.patch("/me", { displayName: "Priya" });
    await sendNotice(theo, "Priya asked Priya Nandal about Priyanka");
    await jonas.delete("/me");
    expect(await listAlertTitles(theo)).toContain(
      "Former member asked Priya Nandal about Priyanka",
    );
  });

  test("deletes its alerts, reminders and preferences", async () => {
    await theo.patch("/me/preferences", { notifyChat: false });
    await theo.delete("/me");
    const { alert, reminder, preference } = server.db;
    const rowCounts = [alert, reminder, preference].map((model) =>
      model.count({ where: { userId: theo.id } }),
    );
    expect(await Promise.all(rowCounts)).toEqual([0, 0, 0]);
  });
});

test("pruning deletes alerts after 60 days and reminders that have fired", async () => {
  server.clock.advance(61 * DAY_MS);
  const { id } = await createShift(admin, team, { assignee: theo, date: "2027-06-01" });
  await server.runJob("pruneAlerts");
  expect(await theo.get("/alerts")).toMatchObject([{ shiftId: id }]);
  expect(await server.db.reminder.findMany({ where: { userId: theo.id } })).toMatchObject([
    { shiftId: id },
  ]);
});
