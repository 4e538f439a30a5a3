import { beforeEach, expect, test } from "vitest";
import { createShift, createTeam, createUser } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, admin, member;

beforeEach(async () => {
  const created = await createTeam(server, { memberNames: ["Theo Brask"] });
  ({ team, admin } = created);
  [member] = created.members;
});

async function findTablesContaining(text) {
  const { pool } = server.context;
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const query = `SELECT FROM "${tablename}" record WHERE strpos(record::text, $1) > 0`;
    if ((await pool.query(query, [text])).rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test("erases the contact from every table", async () => {
  await member.post("/auth/code", { contact: member.contact });
  await member.delete("/me");
  expect(await findTablesContaining(member.contact)).toEqual([]);
});

test("erases the display name from every table", async () => {
  await member.patch("/me", { displayName: "Quillon Vesterby" });
  const shift = await createShift(admin, team, { id: crypto.randomUUID(), assignee: member });
  const request = await member.post("/swaps", { type: "cover", shiftId: shift.id });
  await admin.post(`/swaps/${request.id}/offer`);
  await member.delete("/me");
  expect(await findTablesContaining("Quillon")).toEqual([]);
});

test("erases the display name from a team that the user has left", async () => {
  await member.patch("/me", { displayName: "Ysolde Marchetti" });
  await createShift(admin, team, { assignee: member });
  await member.post(`/teams/${team.id}/leave`);
  await member.delete("/me");

  expect(await findTablesContaining("Ysolde")).toEqual([]);
});

test("ends the session", async () => {
  await member.delete("/me");
  expect((await member.request("GET", "/me")).status).toBe(401);
});

test("shows a former member in history", async () => {
  const shift = await createShift(member, team);
  await member.delete("/me");
  expect(await admin.get(`/shifts/${shift.id}/changes`)).toMatchObject([
    {
      cause: "memberDeparture",
      before: { assigneeName: "Former member" },
      after: { assigneeId: null },
    },
    { kind: "created", actorName: "Former member" },
  ]);
});

test("lets the same contact start a new, empty account", async () => {
  await member.delete("/me");
  const newAccount = await createUser(server, "Theo", member.contact);
  expect(newAccount.id).not.toBe(member.id);
  expect(await newAccount.get("/teams")).toEqual([]);
});

test("deletes a team that has no other member", async () => {
  const { id } = await member.post("/teams", { name: "Solo", timezone: "UTC" });
  await member.delete("/me");
  await expect.poll(() => server.db.team.count({ where: { id } })).toBe(0);
});

test("changes nothing if a team would lose its last admin", async () => {
  await admin.post("/teams", { name: "Solo", timezone: "UTC" });
  expect((await admin.request("DELETE", "/me")).error.code).toBe("LAST_ADMIN");
  expect(await admin.get("/teams")).toHaveLength(2);
});
