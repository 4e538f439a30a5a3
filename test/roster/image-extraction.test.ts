import { extractImageDocument } from "@rotapin/backend/lib/roster/image/index";
import { readRoster } from "@rotapin/backend/lib/roster/index";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { findCell } from "./support/layouts";
import { loadPhoto } from "./support/pictures";
import { createContext } from "./support/tables";

const NO_HINTS = { names: [], codes: [] };

const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } });
const listLines = ({ sheets }) =>
  sheets[0].tables.flatMap(({ cells }) => cells.flatMap(({ lines }) => lines));

describe("readRoster on a photo", () => {
  it.each(["shadowed-grid", "zebra-rows"])("reads every shift of %s", async (name) => {
    const { bytes, label } = loadPhoto(name);
    const { today, timezone, members } = label;
    const { rows } = await readRoster(bytes, createContext({ today, timezone, members }));
    const formatShift = (person, { date, start, end }) =>
      `${person.normalize("NFD").replace(/\P{L}/gu, "")} ${date} ${start}-${end}`;
    expect(rows.map((row) => formatShift(row.rawName, row)).sort()).toEqual(
      label.shifts.map((shift) => formatShift(shift.name, shift)).sort(),
    );
  });
});

describe("extractImageDocument", () => {
  const { bytes } = loadPhoto("shadowed-grid");
  let original;
  let nameRegion;

  beforeAll(async () => {
    const tagged = await sharp(bytes)
      .withExif({ IFD0: { Make: "Phone" } })
      .jpeg({ quality: 95 })
      .toBuffer();
    original = await extractImageDocument(tagged, NO_HINTS);
    nameRegion = findCell(original.sheets[0].tables[0], "Declan").lines[0].region;
  });

  it("removes the metadata from the page image", async () => {
    expect(await sharp(original.pageImages[0].jpeg).metadata()).not.toHaveProperty("exif");
  });

  it.each([90, 180])(
    "locates text on the upright page of a photo turned by %i degrees",
    async (degrees) => {
      const { sheets, pageImages } = await extractImageDocument(
        await sharp(bytes).rotate(degrees).toBuffer(),
        NO_HINTS,
      );
      expect(pageImages).toMatchObject([{ width: 1280, height: 960 }]);
      expect(findCell(sheets[0].tables[0], "Declan").lines[0].region).toMatchObject({
        left: expect.closeTo(nameRegion.left, 2),
        top: expect.closeTo(nameRegion.top, 2),
      });
    },
  );

  it("has low confidence in text that is under 7 pixels high", async () => {
    const scale = 6 / (960 * nameRegion.height);
    const thumbnail = await sharp(bytes)
      .resize(Math.round(1280 * scale))
      .toBuffer();
    const lines = listLines(await extractImageDocument(thumbnail, NO_HINTS));
    expect(lines).not.toHaveLength(0);
    expect(lines.filter(({ confidence }) => confidence >= 0.7)).toEqual([]);
  });

  it("marks only the text that a pen stroke crosses out", async () => {
    const { left, top, width, height } = nameRegion;
    const stroke = `<svg width="1280" height="960"><path d="M${1280 * left - 4} ${960 * (top + height / 2)} h${1280 * width + 8}" stroke="#223" stroke-width="3"/></svg>`;
    const struck = await sharp(bytes)
      .composite([{ input: Buffer.from(stroke) }])
      .toBuffer();
    const lines = listLines(await extractImageDocument(struck, NO_HINTS));
    expect(lines.filter((line) => line.isStruckOut)).toMatchObject([
      { region: { left: expect.closeTo(left, 1), top: expect.closeTo(top, 2) } },
    ]);
  });

  it("doubts the times that the frame cuts off", async () => {
    const width = Math.round(1280 * (nameRegion.left + 0.8 * nameRegion.width));
    const cropped = await sharp(bytes).extract({ left: 0, top: 0, width, height: 960 }).toBuffer();
    const cutLines = listLines(await extractImageDocument(cropped, NO_HINTS)).filter(
      ({ text, region }) => /\d/.test(text) && region.left + region.width > 0.99,
    );
    expect(new Set(cutLines.map((line) => line.confidence < 0.7))).toEqual(new Set([true]));
  });

  it.each([
    [1, 1],
    [600, 400],
  ])("finds nothing in a blank picture of %i by %i pixels", async (width, height) => {
    const { sheets } = await extractImageDocument(
      await createBlankImage(width, height).png().toBuffer(),
      NO_HINTS,
    );
    expect(sheets).toEqual([{ name: null, tables: [], captions: [] }]);
  });

  it.each([0, 20, 30_000])("rejects a photo truncated to %i bytes", async (length) => {
    await expect(extractImageDocument(bytes.subarray(0, length), NO_HINTS)).rejects.toMatchObject({
      code: "CORRUPT_FILE",
    });
  });

  it("rejects a picture over the pixel limit by its header", async () => {
    const jpeg = await createBlankImage(16, 16).jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 7);
    await expect(extractImageDocument(jpeg, NO_HINTS)).rejects.toMatchObject({
      code: "FILE_TOO_LARGE",
    });
  });
});
