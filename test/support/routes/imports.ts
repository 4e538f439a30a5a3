import { readFile } from "node:fs/promises";
import { getTeamDate } from "../factories";
import { importFile } from "../imports";
import { ADMIN } from "./callers";
import { preparePhotoMessage } from "./chat";
import { createMemberShift } from "./shifts";
import { buildTeamInput } from "./teams";

const SAMPLE_PHOTO_URL = new URL("../../../dev/samples/week-schedule.jpg", import.meta.url);
const NIGHT_TERM = { kind: "code", text: "N", times: { start: "22:00", end: "06:00" } };

const buildCsv = ({ team, member }) =>
  `Name,Date,Start,End\n${member.displayName},${getTeamDate(team, 30)},09:00,17:00\n`;

const importCsv = (fixture) => importFile(fixture.admin, fixture.team, buildCsv(fixture));

async function prepareImportInput(fixture) {
  return { params: { id: (await importCsv(fixture)).id } };
}

/** Reading a photo is slow, so each fixture does it once. */
async function preparePageInput(fixture) {
  const { admin, team } = fixture;
  fixture.sharedImports.photo ??= await importFile(
    admin,
    team,
    await readFile(SAMPLE_PHOTO_URL),
    "a.jpg",
  );
  return { params: { id: fixture.sharedImports.photo.id, pageIndex: 0 } };
}

/** The fields of each type of review edit, from the fixture and a row of the import. */
const REVIEW_EDITS = {
  saveRow: ({ member }, { id, rawName, date, start, end }) => ({
    rowId: id,
    values: { rawName, memberId: member.id, date, start, end, roleLabel: "Bar" },
  }),
  setRowDeleted: (_fixture, row) => ({ rowId: row.id, isDeleted: true }),
  mapNames: ({ member }) => ({ answers: [{ rawName: "JW", memberId: member.id }] }),
  defineTerm: () => ({ term: { kind: "word", text: "close", time: "23:00" } }),
  keepOnlyMember: ({ member }) => ({ memberId: member.id }),
  moveDates: ({ team }) => ({ firstDate: getTeamDate(team, 37) }),
  resolveShift: async (fixture) => ({
    shiftId: (await createMemberShift(fixture)).id,
    version: 1,
    resolution: "app",
  }),
};

export const importCases = [
  {
    route: "POST /imports",
    prepare: (fixture) => ({
      form: { teamId: fixture.team.id, file: new File([buildCsv(fixture)], "schedule.csv") },
    }),
  },
  { route: "POST /messages/{id}/import", prepare: (fixture) => preparePhotoMessage(fixture) },
  {
    route: "GET /teams/{id}/imports",
    async prepare(fixture) {
      await importCsv(fixture);
      return buildTeamInput(fixture);
    },
  },
  { route: "GET /imports/{id}", prepare: prepareImportInput },
  ...Object.entries(REVIEW_EDITS).map(([type, buildFields]) => ({
    route: "PATCH /imports/{id}",
    variant: type,
    unverifiedIdFields: type === "saveRow" ? ["body.rowId"] : [],
    async prepare(fixture) {
      // An edit is idempotent, so repeated calls can share one import.
      const { id, rows } = (fixture.sharedImports[type] ??= await importCsv(fixture));
      return { params: { id }, body: { type, ...(await buildFields(fixture, rows[0])) } };
    },
  })),
  { route: "DELETE /imports/{id}", prepare: prepareImportInput },
  {
    route: "POST /imports/{id}/publish",
    async prepare(fixture) {
      const { id, review } = await importCsv(fixture);
      return { params: { id }, query: { fingerprint: review.fingerprint } };
    },
  },
  {
    route: "POST /imports/{id}/undo",
    async prepare(fixture) {
      const { id } = await importCsv(fixture);
      await fixture.admin.post(`/imports/${id}/publish`);
      return { params: { id } };
    },
  },
  { route: "GET /imports/{id}/pages/{pageIndex}", prepare: preparePageInput },
  {
    route: "GET /imports/{id}/pages/{pageIndex}/crop",
    prepare: async (fixture) => ({
      ...(await preparePageInput(fixture)),
      query: { left: 0.25, top: 0.5, width: 0.25, height: 0.1 },
    }),
  },
  { route: "GET /teams/{id}/import-memory", prepare: buildTeamInput },
  {
    route: "PUT /teams/{id}/import-memory/names",
    prepare: (fixture) => ({
      ...buildTeamInput(fixture),
      body: { printedName: "JW", memberId: fixture.member.id },
    }),
  },
  {
    route: "PUT /teams/{id}/import-memory/terms",
    prepare: (fixture) => ({ ...buildTeamInput(fixture), body: NIGHT_TERM }),
  },
  {
    route: "DELETE /teams/{id}/import-memory/{entryId}",
    unverifiedIdFields: ["params.entryId"],
    async prepare({ team, admin }) {
      const { terms } = await admin.put(`/teams/${team.id}/import-memory/terms`, NIGHT_TERM);
      return { params: { id: team.id, entryId: terms[0].id } };
    },
  },
].map((routeCase) => ({ ...routeCase, allowedCallers: ADMIN }));
