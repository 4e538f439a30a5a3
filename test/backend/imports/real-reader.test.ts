import { expect, test } from "vitest";
import { createBlankImage } from "../../support/canned-roster-reader";
import { createTeam, getTeamDate, listShifts } from "../../support/factories";
import { importFile } from "../../support/imports";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

test("publishes the shifts of a CSV file", async () => {
  const { team, admin } = await createTeam(server);
  const csv = [
    "Name,Date,Start,End,Role,Notes",
    `Maya Okoro,${getTeamDate(team, 1)},09:00,17:00,Floor,Bring keys`,
    `Sam K,${getTeamDate(team, 2)},22:00,06:00,,`,
  ].join("\n");

  const job = await importFile(admin, team, csv, "week.csv");
  await admin.post(`/imports/${job.id}/publish`);

  expect(await listShifts(admin, team)).toMatchObject([
    {
      assigneeId: admin.id,
      roleLabel: "Floor",
      notes: "Bring keys",
      source: "import",
      importJobId: job.id,
    },
    { assigneeId: null, printedName: "Sam K" },
  ]);
});

test("fails a blank photo", async () => {
  const { team, admin } = await createTeam(server);

  const job = await importFile(admin, team, await createBlankImage().png().toBuffer(), "wall.png");

  expect(job).toMatchObject({ status: "failed", error: "No shifts were found in it." });
});
