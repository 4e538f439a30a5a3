import { readFile } from "node:fs/promises";
import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { createShift, createTeam, getTeamDate } from "../support/factories";
import { getButton, getVisibleText, openApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"], deviceScaleFactor: 2 });

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test("the image of a 30-person week is legible enough for the reader to recover every shift", async ({
  page,
  server,
}) => {
  const memberNames = ["Ada", "Bruno", "Chloe", "Dmitri", "Elena", "Farid"].flatMap((firstName) =>
    ["Hartley", "Moreau", "Novak", "Okafor", "Quintero"].map(
      (surname) => `${firstName} ${surname}`,
    ),
  );
  const { team, admin, members } = await createTeam(server, { memberNames });
  const weekStart = getWeekStart(getTeamDate(team, 7), team.weekStartsOn);
  const expectedRows = members.flatMap((member, index) =>
    [0, 2, 4].map((dayOffset) => ({
      matchedUserId: member.id,
      date: addDays(weekStart, (index + dayOffset) % 7),
      start: `${10 + (index % 4)}:30`,
      end: `${18 + dayOffset}:00`,
    })),
  );
  for (const { matchedUserId, ...times } of expectedRows) {
    await createShift(admin, team, { assignee: { id: matchedUserId }, ...times });
  }

  await openApp(page, admin, `/app/share?weekStart=${weekStart}`);
  const pendingDownload = page.waitForEvent("download", { timeout: 90_000 });
  await getButton(page, "Download image").click();
  const image = await readFile(await (await pendingDownload).path());

  const form = new FormData();
  form.set("teamId", team.id);
  form.set("file", new File([image], "week.png", { type: "image/png" }));
  const { id } = await admin.post("/imports", form);
  const getJob = () => admin.get(`/imports/${id}`);
  await expect.poll(getJob, { timeout: 70_000 }).toMatchObject({ status: "ready" });
  expect((await getJob()).rows).toEqual(
    expect.arrayContaining(expectedRows.map((row) => expect.objectContaining(row))),
  );
});

test("my week as text has only my shifts, without notes or the join code", async ({
  page,
  server,
}) => {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  await createShift(admin, team, {
    date: "2027-03-08",
    start: "22:00",
    end: "06:00",
    roleLabel: "Bakery",
    notes: "Safe code",
  });
  await createShift(admin, team, { date: "2027-03-09", assignee: members[0] });
  await openApp(page, admin, "/app/share?weekStart=2027-03-08");
  await page.getByRole("tab", { name: "My shifts" }).click();
  await getButton(page, "Copy text").click();
  await expect
    .poll(() => readClipboard(page))
    .toBe(
      [
        "Maya Okoro at Larkfield Café\n8 Mar – 14 Mar 2027 · London time",
        "Mon 8 Mar\n10:00 PM – 6:00 AM (next day) · Bakery",
        ...["Tue 9", "Wed 10", "Thu 11", "Fri 12", "Sat 13", "Sun 14"].map(
          (day) => `${day} Mar\nNo shifts`,
        ),
      ].join("\n\n"),
    );
});

test("the share screen shows the join code and copies the invite link", async ({
  page,
  server,
}) => {
  const { team, admin } = await createTeam(server);
  await openApp(page, admin);
  await getButton(page, "Share schedule").click();
  await expect(getVisibleText(page, team.joinCode)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Copy link").click();
  await expect.poll(() => readClipboard(page)).toBe(`${server.url}/join/${team.joinCode}`);
});
