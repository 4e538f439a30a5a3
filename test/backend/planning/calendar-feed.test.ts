import { beforeEach, expect, test } from "vitest";
import { createApiClient } from "../../support/api-client";
import { createShift, createTeam, getTeamDate } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, admin, member, feed;

beforeEach(async () => {
  const created = await createTeam(server, {
    timezone: "Europe/Madrid",
    memberNames: ["Theo Brask"],
  });
  ({ team, admin } = created);
  [member] = created.members;
  feed = await member.put("/me/calendar-feed");
});

const fetchFeed = () => createApiClient(server.url).request("GET", new URL(feed.url).pathname);

async function listFeedValues(propertyName) {
  const lines = (await fetchFeed()).text.replaceAll("\r\n ", "").split("\r\n");
  const prefix = `${propertyName}:`;
  return lines.filter((line) => line.startsWith(prefix)).map((line) => line.slice(prefix.length));
}

test("a user has no feed until they create one", async () => {
  expect(await admin.get("/me/calendar-feed")).toEqual({ url: null });
});

test("creating it again keeps the URL", async () => {
  expect(await member.put("/me/calendar-feed")).toEqual(feed);
});

test("is served as a calendar without a session", async () => {
  expect((await fetchFeed()).headers.get("Content-Type")).toBe("text/calendar; charset=utf-8");
});

test("Madrid 2027-08-20 16:00 is 20270820T140000Z", async () => {
  await createShift(member, team, { date: "2027-08-20", start: "16:00", end: "22:00" });
  server.clock.set("2027-08-01T00:00:00Z");
  expect(await listFeedValues("DTSTART")).toEqual(["20270820T140000Z"]);
});

test("has the owner's shifts from every team and nobody else's", async () => {
  const secondTeam = await member.post("/teams", { name: "Ward 4", timezone: "Asia/Tokyo" });
  await createShift(member, team, { roleLabel: "Bar" });
  await createShift(member, secondTeam, { date: getTeamDate(team, 5) });
  await createShift(admin, team);
  expect(await listFeedValues("SUMMARY")).toEqual(["Bar · Larkfield Café", "Shift · Ward 4"]);
});

test("an edit keeps the UID and raises the sequence", async () => {
  const { id, version } = await createShift(member, team);
  await member.patch(`/shifts/${id}`, { version, roleLabel: "Bar" });
  expect(await listFeedValues("UID")).toEqual([id]);
  expect(await listFeedValues("SEQUENCE")).toEqual(["2"]);
});

test("omits a deleted shift", async () => {
  const { id, version } = await createShift(member, team);
  await member.delete(`/shifts/${id}?version=${version}`);
  expect(await listFeedValues("UID")).toEqual([]);
});

test("omits even past shifts of a team that removed the owner", async () => {
  await createShift(member, team, { date: getTeamDate(team, -3) });
  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  expect(await listFeedValues("BEGIN")).toEqual(["VCALENDAR"]);
});

test("notes stay text", async () => {
  await createShift(member, team, { notes: "Keys; till, \\ \u0007\r\nEND:VEVENT" });
  expect(await listFeedValues("DESCRIPTION")).toEqual(["Keys\\; till\\, \\\\ \\nEND:VEVENT"]);
});

test("long lines are folded at 75 bytes without splitting a character", async () => {
  const notes = "Café 🙂 日本語".repeat(30) + "a".repeat(160);
  await createShift(member, team, { notes });
  const lines = (await fetchFeed()).text.split("\r\n");
  expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(await listFeedValues("DESCRIPTION")).toEqual([notes]);
});

test("a revoked URL stays invalid after a new one is created", async () => {
  await member.delete("/me/calendar-feed");
  await member.put("/me/calendar-feed");
  expect((await fetchFeed()).status).toBe(404);
});

test("deleting the account revokes the URL", async () => {
  await member.delete("/me");
  expect((await fetchFeed()).status).toBe(404);
});

test("the token is not logged", async () => {
  await member.delete("/me/calendar-feed");
  await fetchFeed();
  expect(server.logLines.join("")).not.toContain(feed.url.split("/").at(-2));
});
