import { beforeEach, describe, expect, test } from "vitest";
import { addMember, listShifts } from "../../support/factories";
import { buildRow, createImportTeam, setUpImportServer } from "./support";

const server = setUpImportServer();
let cafe, theo;

beforeEach(async () => {
  cafe = await createImportTeam(server, ["Theo Brask"]);
  [theo] = cafe.members;
});

const linkName = ({ id }) =>
  cafe.admin.put(`/teams/${cafe.team.id}/import-memory/names`, {
    printedName: "Sam K",
    memberId: id,
  });

async function listBaselineNames() {
  const records = await server.db.importedShift.findMany({ where: { teamId: cafe.team.id } });
  return records.flatMap(({ name }) => name ?? []);
}

describe.each([
  ["a link", linkName],
  ["a later sheet", () => cafe.publishSheet([buildRow("Sam K", 0)])],
])("a printed name that was matched by %s", (_method, assignShift) => {
  beforeEach(async () => {
    await cafe.publishSheet([buildRow("Sam K", 0)]);
    const sam = await addMember(server, cafe.team, "Sam Kowalski");
    await assignShift(sam);
    await sam.delete("/me");
  });

  test("is erased from history", async () => {
    const [shift] = await listShifts(cafe.admin, cafe.team);

    expect(await cafe.admin.get(`/shifts/${shift.id}/changes`)).toMatchObject([
      { cause: "memberDeparture" },
      { before: { printedName: "Former member" }, after: { printedName: null } },
      { before: null, after: { printedName: "Former member" } },
    ]);
  });

  test("is erased from the baselines", async () => {
    expect(await listBaselineNames()).toEqual([]);
  });
});

test("someone else's printed name stays in history", async () => {
  await cafe.publishSheet([buildRow("Sam K", 0)]);
  await cafe.publishSheet({ rows: [buildRow("Theo Brask", 0)], names: ["Sam K"] });
  const [shift] = await listShifts(cafe.admin, cafe.team);
  await theo.delete("/me");

  const changes = await cafe.admin.get(`/shifts/${shift.id}/changes`);
  expect(changes.at(-1).after.printedName).toBe("Sam K");
});

describe("a member who was on a published sheet", () => {
  const SHEET = [buildRow("Theo Brask", 0), buildRow("Ivo", 0)];

  beforeEach(async () => {
    await cafe.publishSheet(SHEET);
    await theo.delete("/me");
  });

  test("is the only person erased from the baselines", async () => {
    expect(await listBaselineNames()).toEqual(["Ivo"]);
  });

  test("gets no second shift when the sheet is imported again", async () => {
    await cafe.publishSheet(SHEET);

    expect(await cafe.describeSchedule()).toHaveLength(2);
  });
});
