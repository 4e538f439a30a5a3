import { expect, test } from "vitest";
import { createShift, createTeam, listShifts } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

test("text with JSON and format syntax is returned unchanged", async () => {
  const text = String.raw`Zoë ","a":1} \n %s`;
  const { team, admin, members } = await createTeam(server, { memberNames: [text] });
  const notes = `${text}\n🙂`;
  await createShift(admin, team, { assignee: members[0], roleLabel: text, notes });
  expect(await listShifts(admin, team)).toMatchObject([
    { assigneeName: text, roleLabel: text, notes },
  ]);
});
