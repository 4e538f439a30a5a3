import { UPLOADS_PER_USER } from "@rotapin/backend/lib/imports/limits";
import { MAX_UPLOAD_BYTES } from "@rotapin/core/limits";
import { DAY_MS } from "@rotapin/core/time/intervals";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { createBlankImage } from "../../support/canned-roster-reader";
import { createTeam } from "../../support/factories";
import { buildImportForm, importFile, waitForImport } from "../../support/imports";
import { getTeamChannel } from "../../support/socket-client";
import { buildRow, createImportTeam, getCounts, getSheetDate, setUpImportServer } from "./support";

const server = setUpImportServer();
let cafe;
beforeAll(async () => void (cafe = await createImportTeam(server)));

const BINARY_JUNK = Uint8Array.from({ length: 512 }, (_, index) => (index * 37) % 256);

async function fetchImage(user, path) {
  const response = await fetch(server.url + path, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  return sharp(await response.arrayBuffer()).metadata();
}

test("returns the rows of an uploaded photo", async () => {
  const job = await cafe.importSheet([
    buildRow("Sam K", 0, "09:00", "17:00", { confidence: 0.62 }),
  ]);

  expect(job).toMatchObject({ status: "ready", error: null });
  expect(job.rows).toMatchObject([
    {
      rawName: "Sam K",
      matchedUserId: null,
      date: getSheetDate(0),
      start: "09:00",
      end: "17:00",
      confidence: 0.62,
    },
  ]);
});

test.each([
  ["binary junk", BINARY_JUNK, "wall.jpg", "image/jpeg", 415],
  ["text named as a photo", "hello", "wall.jpg", "", 415],
  ["text typed as a photo", "hello", "wall", "image/png", 415],
  ["an SVG image", '<svg xmlns="http://www.w3.org/2000/svg"/>', "wall.svg", "", 415],
  ["an empty file", "", "wall.png", "image/png", 422],
  ["a JPEG signature without an image", Uint8Array.of(255, 216, 255, 224, 0), "wall.jpg", "", 422],
  ["a file over 10 MB", new Uint8Array(MAX_UPLOAD_BYTES + 1), "wall.jpg", "image/jpeg", 413],
])("rejects %s", async (_description, content, fileName, type, expectedStatus) => {
  const form = buildImportForm(cafe.team, content, fileName, type);

  expect((await cafe.admin.request("POST", "/imports", form)).status).toBe(expectedStatus);
});

test("rejects a form whose file field is text", async () => {
  const form = buildImportForm(cafe.team, "");
  form.set("file", "wall.jpg");

  expect((await cafe.admin.request("POST", "/imports", form)).status).toBe(400);
});

test("rate-limits uploads", async () => {
  const { team, admin } = await createTeam(server);
  for (let count = 0; count < UPLOADS_PER_USER.maxCount; count++) {
    await server.context.rateLimiter.consume(UPLOADS_PER_USER, admin.id);
  }

  expect((await admin.request("POST", "/imports", buildImportForm(team, "a,b"))).status).toBe(429);
});

test("stores a photo without its EXIF data", async () => {
  const photo = await createBlankImage()
    .withExif({ IFD0: { Artist: "Maya" } })
    .jpeg()
    .toBuffer();
  let storedBytes;
  server.context.rosterReader.responses.push(({ bytes }) => {
    storedBytes = bytes;
    return {};
  });

  await importFile(cafe.admin, cafe.team, photo, "wall.jpg");

  expect((await sharp(storedBytes).metadata()).exif).toBeUndefined();
});

test("serves a page and a crop of it", async () => {
  const { id } = await cafe.importSheet([buildRow("Theo Brask", 0)]);
  const cropPath = `/imports/${id}/pages/0/crop?left=0.75&top=-0.1&width=0.5&height=0.6`;

  expect(await fetchImage(cafe.admin, `/imports/${id}/pages/0`)).toMatchObject({ width: 400 });
  expect(await fetchImage(cafe.admin, cropPath)).toMatchObject({ width: 100, height: 150 });
});

test("hides an import and its images from members and from other teams' admins", async () => {
  const { id } = await cafe.importSheet([buildRow("Theo Brask", 0)]);
  const { admin: outsider } = await createTeam(server);

  for (const user of [cafe.members[0], outsider]) {
    for (const suffix of ["", "/pages/0", "/pages/0/crop?left=0&top=0&width=1&height=1"]) {
      expect((await user.request("GET", `/imports/${id}${suffix}`)).status).toBe(403);
    }
  }
});

test("lets only an admin import a photo that a member posted in chat", async () => {
  const [theo] = cafe.members;
  const channel = await getTeamChannel(theo, cafe.team);
  const form = new FormData();
  form.append("file", new Blob([await createBlankImage().png().toBuffer()]), "wall.png");
  const message = await theo.post(`/conversations/${channel.id}/photos`, form);
  server.context.rosterReader.responses.push({ rows: [buildRow("Theo Brask", 0)] });

  const { id } = await cafe.admin.post(`/messages/${message.id}/import`);

  expect((await waitForImport(cafe.admin, id)).rows).toMatchObject([{ matchedUserId: theo.id }]);
  expect((await theo.request("POST", `/messages/${message.id}/import`)).status).toBe(403);
});

test("deletes an import after 30 days but remembers what its sheet said", async () => {
  const { admin, publishSheet, importSheet } = await createImportTeam(server);
  const { id } = await publishSheet([buildRow("Theo Brask", 0)]);

  server.clock.advance(31 * DAY_MS);
  await server.runJob("deleteExpiredImports");

  expect((await admin.request("GET", `/imports/${id}`)).status).toBe(404);
  expect(await server.db.importPage.count()).toBe(0);
  expect(getCounts(await importSheet([buildRow("Theo Brask", 0, "10:00")]))).toEqual({
    changed: 1,
  });
});
