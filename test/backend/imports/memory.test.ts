import { beforeEach, expect, test } from "vitest";
import { addMember } from "../../support/factories";
import { publishReviewed } from "../../support/imports";
import {
  buildRow,
  buildUnreadCell,
  createImportTeam,
  getCounts,
  setUpImportServer,
} from "./support";

const server = setUpImportServer();
let cafe, theo, memoryPath;
beforeEach(async () => {
  cafe = await createImportTeam(server, ["Theo Brask"]);
  [theo] = cafe.members;
  memoryPath = `/teams/${cafe.team.id}/import-memory`;
});

const NIGHT_CODE = { kind: "code", text: "N", times: { start: "22:00", end: "06:00" } };
const CLOSE_WORD = { kind: "word", text: "close", time: "23:00" };

async function importNames(...rawNames) {
  return (await cafe.importSheet(rawNames.map((rawName) => buildRow(rawName, 0)))).review.names;
}

async function mapName(rawName, memberId) {
  const job = await cafe.importSheet([buildRow(rawName, 0), buildRow(rawName.toUpperCase(), 1)]);
  return cafe.editReview(job, { type: "mapNames", answers: [{ rawName, memberId }] });
}

test("maps a name once for all its rows, and remembers it", async () => {
  const { rows } = await mapName("Chef", theo.id);

  expect(rows.map(({ matchedUserId }) => matchedUserId)).toEqual([theo.id, theo.id]);
  expect(await importNames("chef")).toMatchObject([{ status: "matched", memberId: theo.id }]);
});

test("shows a match by first name as a suggestion only the first time", async () => {
  expect(await importNames("Theo")).toMatchObject([{ status: "suggested", memberId: theo.id }]);

  await cafe.publishSheet([buildRow("Theo", 0)]);

  expect(await importNames("Theo")).toMatchObject([{ status: "matched", memberId: theo.id }]);
});

test("remembers to leave a suggested name unassigned", async () => {
  await mapName("Theo", null);

  expect(await importNames("Theo")).toMatchObject([{ status: "unassigned", memberId: null }]);
});

test("suggests a member who joined after their name was left unassigned", async () => {
  await mapName("Sam K", null);
  const sam = await addMember(server, cafe.team, "Sam Kowalski");

  expect(await importNames("Sam K")).toMatchObject([{ status: "suggested", memberId: sam.id }]);
});

test("asks again when a new member has exactly a remembered name", async () => {
  await mapName("Theo", theo.id);
  await addMember(server, cafe.team, "Theo");

  expect(await importNames("Theo")).toMatchObject([{ status: "unknown", memberId: null }]);
});

test("asks about every sheet that prints no name", async () => {
  const { rows } = await mapName("", theo.id);

  expect(rows[0].matchedUserId).toBe(theo.id);
  expect(await importNames("")).toMatchObject([{ status: "unknown" }]);
});

test("asks once about a code, and applies the answer to all its cells", async () => {
  const job = await cafe.importSheet({
    unreadCells: [0, 1].map((day) => buildUnreadCell("Theo Brask", day, "unknownCode", "N")),
  });
  expect(job.review.unknownTerms).toMatchObject([{ kind: "code", text: "N", cellCount: 2 }]);

  const { rows, review } = await cafe.editReview(job, { type: "defineTerm", term: NIGHT_CODE });

  expect(rows).toMatchObject([NIGHT_CODE.times, NIGHT_CODE.times]);
  expect(review).toMatchObject({ unknownTerms: [], unreadCells: [] });
});

test("drops the cells of a code that is not a shift", async () => {
  const job = await cafe.importSheet({
    unreadCells: [buildUnreadCell("Theo Brask", 0, "unknownCode", "N")],
  });

  const answeredJob = await cafe.editReview(job, {
    type: "defineTerm",
    term: { ...NIGHT_CODE, times: null },
  });

  expect(answeredJob).toMatchObject({ rows: [], review: { unknownTerms: [], unreadCells: [] } });
});

test("completes the rows that end with a word", async () => {
  const uncertainty = { reason: "missingEnd", alternatives: [] };
  const job = await cafe.importSheet([
    buildRow("Theo Brask", 0, "17:00", null, { endWord: "Close", confidence: 0.55, uncertainty }),
  ]);

  const { rows } = await cafe.editReview(job, { type: "defineTerm", term: CLOSE_WORD });

  expect(rows).toMatchObject([{ end: "23:00", uncertainty: null }]);
});

test("passes the remembered answers to the reader", async () => {
  await cafe.admin.put(`${memoryPath}/terms`, NIGHT_CODE);
  await cafe.admin.put(`${memoryPath}/terms`, CLOSE_WORD);
  await cafe.admin.put(`${memoryPath}/names`, { printedName: "Chef", memberId: theo.id });
  let readerContext;

  await cafe.importSheet(({ context }) => {
    readerContext = context;
    return {};
  });

  expect(readerContext).toMatchObject({
    legend: { N: NIGHT_CODE.times },
    timeWords: { close: "23:00" },
    nameAliases: { Chef: theo.id },
  });
});

test("asks again about a forgotten name", async () => {
  const { aliases } = await cafe.admin.put(`${memoryPath}/names`, {
    printedName: "Chef",
    memberId: theo.id,
  });

  await cafe.admin.delete(`${memoryPath}/${aliases[0].id}`);

  expect(await importNames("Chef")).toMatchObject([{ status: "unknown" }]);
});

test("links a late joiner to the shifts of their printed name", async () => {
  await cafe.publishSheet([buildRow("Sam K", 0), buildRow("Sam K", 1), buildRow("Ivo", 1)]);
  const sam = await addMember(server, cafe.team, "Sam Kowalski");
  expect((await cafe.admin.get(memoryPath)).unlinkedNames).toEqual([
    { printedName: "Ivo", shiftCount: 1, suggestedMemberId: null },
    { printedName: "Sam K", shiftCount: 2, suggestedMemberId: sam.id },
  ]);

  await cafe.admin.put(`${memoryPath}/names`, { printedName: "Sam K", memberId: sam.id });

  expect(await cafe.describeSchedule()).toEqual([
    "(Ivo) 1 09:00-17:00",
    "Sam Kowalski 0 09:00-17:00",
    "Sam Kowalski 1 09:00-17:00",
  ]);
});

test("does not treat a link as an edit made in the app", async () => {
  await publishReviewed(cafe.admin, await mapName("Chef", null));
  await cafe.admin.put(`${memoryPath}/names`, { printedName: "Chef", memberId: theo.id });

  expect(getCounts(await cafe.importSheet([buildRow("Chef", 0)]))).toEqual({
    unchanged: 1,
    removed: 1,
  });
});
