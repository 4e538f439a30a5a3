import { addDays, countDaysBetween } from "@rotapin/core/time/calendar";
import { toWallInterval } from "@rotapin/core/time/zones";
import { createBlankImage, createCannedRosterReader } from "../../support/canned-roster-reader";
import { createTeam, getTeamDate, listShifts } from "../../support/factories";
import { buildImportForm, publishReviewed, waitForImport } from "../../support/imports";
import { setUpTestServer } from "../../support/test-server";

const FIRST_DATE = getTeamDate({ timezone: "UTC" }, 7);

export const getSheetDate = (dayIndex) => addDays(FIRST_DATE, dayIndex);

export function buildRow(rawName, dayIndex, start = "09:00", end = "17:00", fields = {}) {
  return { rawName, date: getSheetDate(dayIndex), start, end, ...fields };
}

export function buildUnreadCell(rawName, dayIndex, kind, rawText = "") {
  return { rawName, date: getSheetDate(dayIndex), kind, rawText };
}

/** The outcomes of a review that have a non-zero count. */
export function getCounts({ review }) {
  return Object.fromEntries(Object.entries(review.counts).filter(([, count]) => count > 0));
}

export function setUpImportServer() {
  return setUpTestServer({ services: { rosterReader: createCannedRosterReader() } });
}

/** A team whose admin is Maya Okoro, with helpers that act as her. */
export async function createImportTeam(server, memberNames = ["Theo Brask", "Sana Khan"]) {
  const { team, admin, members } = await createTeam(server, { memberNames });

  /** `sheet` is a list of rows, or a response of the canned reader. */
  async function uploadSheet(sheet) {
    const response = Array.isArray(sheet) ? { rows: sheet } : sheet;
    server.context.rosterReader.responses.push(
      typeof response === "function" ? response : { firstDate: FIRST_DATE, ...response },
    );
    const png = await createBlankImage().png().toBuffer();
    return admin.post("/imports", buildImportForm(team, png, "wall.png"));
  }

  const importSheet = async (sheet) => waitForImport(admin, (await uploadSheet(sheet)).id);

  return {
    team,
    admin,
    members,
    uploadSheet,
    importSheet,
    publishSheet: async (sheet) => publishReviewed(admin, await importSheet(sheet)),
    editReview: (job, edit) => admin.patch(`/imports/${job.id}`, edit),
    /** One line per shift, such as "Theo Brask 0 09:00-17:00". A printed name is in parentheses. */
    async describeSchedule() {
      const lines = (await listShifts(admin, team)).map((shift) => {
        const { date, start, end } = toWallInterval(shift, team.timezone);
        const name = shift.assigneeName ?? `(${shift.printedName ?? ""})`;
        return `${name} ${countDaysBetween(FIRST_DATE, date)} ${start}-${end}`;
      });
      return lines.sort();
    },
  };
}

export function buildRowEdit(row, changes = {}) {
  const { rawName, date, start, end, roleLabel = null } = row;
  const values = { rawName, memberId: null, date, start, end, roleLabel, ...changes };
  return { type: "saveRow", rowId: row.id, values };
}

export function buildResolutionEdit({ shift }, resolution) {
  return { type: "resolveShift", shiftId: shift.id, version: shift.version, resolution };
}
