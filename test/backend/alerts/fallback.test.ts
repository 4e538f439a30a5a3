import { queueNotice } from "@rotapin/backend/lib/alerts/queue";
import { HOUR_MS, MINUTE_MS } from "@rotapin/core/time/intervals";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { addMember, createShift } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";
import {
  createCafe,
  deleteShift,
  editShift,
  moveShift,
  NEXT_WEEK,
  runAsAdmin,
  TOMORROW,
} from "./support";

const GRACE_PERIOD_MS = 30_000;
const server = setUpTestServer();
let cafe, team, admin, theo, priya, shift;

beforeEach(async () => {
  await server.db.alertFallback.deleteMany();
  cafe = await createCafe(server);
  ({ team, admin, theo, priya } = cafe);
  shift = await createShift(theo, team, { date: TOMORROW });
});
afterEach(() => vi.restoreAllMocks());

function listMessages(user) {
  return server.outbox.filter(({ to, text }) => to === user.contact && !/^\d{6} /.test(text));
}

async function runJobAfter(durationMs) {
  server.clock.advance(durationMs);
  await server.runJob("sendAlertFallbacks");
}

/** Polls, because the server's own periodic run may be the one that claimed the message. */
async function waitForOnlyMessage(user) {
  await expect.poll(() => listMessages(user)).toHaveLength(1);
  return listMessages(user)[0];
}

async function markNewestAlertSeen(user, sender = user) {
  const [{ id }] = await user.get("/alerts");
  await sender.post("/alerts/seen", { alertIds: [id] });
}

describe("timing", () => {
  test("nothing is sent during the grace period", async () => {
    await moveShift(admin, shift, 1);
    await runJobAfter(0);
    expect(listMessages(theo)).toEqual([]);
  });

  test("a change within 48 hours is sent after the grace period, even if it was fetched", async () => {
    await moveShift(admin, shift, 1);
    await theo.get("/alerts");
    await runJobAfter(GRACE_PERIOD_MS);
    expect(await waitForOnlyMessage(theo)).toMatchObject({
      subject: "Larkfield Café: Your shift starts 1 h later",
      text: expect.stringContaining("Now Tue 9 Mar, 10:00 – 18:00. Was Tue 9 Mar, 09:00 – 17:00."),
    });
  });

  test("a shift moved from tomorrow to next week is urgent", async () => {
    await moveShift(admin, shift, 7 * 24);
    await runJobAfter(GRACE_PERIOD_MS);
    expect((await waitForOnlyMessage(theo)).subject).toContain("moved to another day");
  });

  test("later changes wait, then go in one digest within the hour", async () => {
    await createShift(admin, team, { assignee: theo, date: NEXT_WEEK });
    await runJobAfter(20 * MINUTE_MS);
    expect(listMessages(theo)).toEqual([]);
    await createShift(admin, team, { assignee: theo, date: "2027-03-17" });
    await runJobAfter(30 * MINUTE_MS);
    expect((await waitForOnlyMessage(theo)).text).toMatch(/Wed 17 Mar.*Tue 16 Mar/s);
  });
});

describe("nothing is sent", () => {
  test("for an alert that a foreground app showed", async () => {
    await moveShift(admin, shift, 1);
    await markNewestAlertSeen(theo);
    await runJobAfter(HOUR_MS);
    expect(listMessages(theo)).toEqual([]);
  });

  test("for a co-worker's shift", async () => {
    await createShift(priya, team, { date: TOMORROW });
    await moveShift(admin, shift, 1);
    await runJobAfter(HOUR_MS);
    expect(listMessages(priya)).toEqual([]);
  });

  test.each(["notifyChanges", "notifyFallback"])("once %s is off", async (preference) => {
    await moveShift(admin, shift, 1);
    await theo.patch("/me/preferences", { [preference]: false });
    await runJobAfter(HOUR_MS);
    expect(listMessages(theo)).toEqual([]);
  });

  test("to a removed member", async () => {
    await moveShift(admin, shift, 1);
    await admin.delete(`/teams/${team.id}/members/${theo.id}`);
    await runJobAfter(HOUR_MS);
    expect(listMessages(theo)).toEqual([]);
  });
});

describe("delivery", () => {
  test("another member cannot mark my alert as seen", async () => {
    await moveShift(admin, shift, 1);
    await markNewestAlertSeen(theo, priya);
    await runJobAfter(GRACE_PERIOD_MS);
    await expect.poll(() => listMessages(theo)).toHaveLength(1);
  });

  test("concurrent and later runs send one message", async () => {
    await moveShift(admin, shift, 1);
    await Promise.all([GRACE_PERIOD_MS, 0, 0, 0].map(runJobAfter));
    await expect.poll(() => server.db.alertFallback.count()).toBe(0);
    await runJobAfter(HOUR_MS);
    expect(listMessages(theo)).toHaveLength(1);
  });

  test("a failed send is retried a minute later", async () => {
    const send = vi.spyOn(server.context.mailer, "send");
    send.mockRejectedValueOnce(new Error("connect ECONNREFUSED"));
    await moveShift(admin, shift, 1);
    await runJobAfter(GRACE_PERIOD_MS);
    await expect.poll(() => send).toHaveBeenCalledOnce();
    await runJobAfter(MINUTE_MS);
    await expect.poll(() => listMessages(theo)).toHaveLength(1);
  });

  test("a phone account gets an SMS in the team's zone and its own clock format", async () => {
    const { team, admin } = await createCafe(server, { timezone: "America/Chicago" });
    const sana = await addMember(server, team, "Sana Karim", "+447700900123");
    await sana.patch("/me/preferences", { uses24HourClock: false });
    await moveShift(admin, await createShift(sana, team, { date: TOMORROW }), -1);
    await runJobAfter(GRACE_PERIOD_MS);
    expect((await waitForOnlyMessage(sana)).text).toBe(
      "Larkfield Café: Your shift starts 1 h earlier. Now Tue 9 Mar, 8:00 AM-4:00 PM. " +
        "Was Tue 9 Mar, 9:00 AM-5:00 PM.\nhttps://rotapin.example",
    );
  });
});

describe("a superseded time", () => {
  test.each([
    ["it changed to Tue 9 Mar, 07:00 – 15:00", (moved) => moveShift(admin, moved, -3)],
    ["this shift was cancelled", (moved) => deleteShift(admin, moved)],
    ["you were taken off this shift", (moved) => editShift(admin, moved, { assigneeId: null })],
  ])("is followed by: %s", async (expectedUpdate, changeAgain) => {
    await changeAgain(await moveShift(admin, shift, 1));
    await markNewestAlertSeen(theo);
    await runJobAfter(GRACE_PERIOD_MS);
    expect(await waitForOnlyMessage(theo)).toMatchObject({
      subject: "Larkfield Café: Your shifts changed",
      text: expect.stringContaining(`Since then, ${expectedUpdate}.`),
    });
  });

  test("in a notice is followed by the new time", async () => {
    const notice = {
      title: "Priya asked to swap",
      interval: { start: shift.start, end: shift.end },
      shiftId: shift.id,
      isAboutOwnShift: true,
      target: { screen: "swaps", tab: "mine" },
    };
    await runAsAdmin(server, cafe, async (transaction) =>
      queueNotice(transaction, [theo.id], notice),
    );
    await moveShift(theo, shift, 1);
    await runJobAfter(GRACE_PERIOD_MS);
    expect((await waitForOnlyMessage(theo)).text).toContain("changed to Tue 9 Mar, 10:00 – 18:00");
  });
});
