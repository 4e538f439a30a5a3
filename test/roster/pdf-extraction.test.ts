import { extractPdfDocument } from "@rotapin/backend/lib/roster/pdf/index";
import { describe, expect, it } from "vitest";
import { findCell, getCellTexts } from "./support/layouts";
import { createPdf, loadPhoto } from "./support/pictures";

const ROWS = [
  ["Name", "Mon", "Tue", "Wed"],
  ["Zoë Peña", "09:00-17:00", "10:00-18:00", "OFF"],
  ["Søren Holm", "", "14:00-22:00", "06:00-14:00"],
  ["Ben Cole", "07:00-15:00", "08:00-16:00", "X"],
];
/** Barely wider than a time range in 10-point Helvetica. */
const TIGHT_COLUMN_WIDTH = 56;

function drawText(columnWidth) {
  return ROWS.flatMap((row, rowIndex) =>
    row.map(
      (text, columnIndex) =>
        `BT /F 10 Tf ${41 + columnIndex * columnWidth} ${226 - rowIndex * 20} Td (${text}) Tj ET`,
    ),
  ).join("\n");
}

function drawRuledTable() {
  const cells = ROWS.flatMap((row, rowIndex) =>
    row.map(
      (_, columnIndex) =>
        `${40 + columnIndex * TIGHT_COLUMN_WIDTH} ${220 - rowIndex * 20} ${TIGHT_COLUMN_WIDTH} 20 re`,
    ),
  );
  return `0.5 w ${cells.join(" ")} S\n${drawText(TIGHT_COLUMN_WIDTH)}`;
}

const extractPdf = (bytes) => extractPdfDocument(bytes, { names: [], codes: [] });

describe("extractPdfDocument", () => {
  it("keeps the exact text of tightly ruled cells apart", async () => {
    const { sheets } = await extractPdf(createPdf([drawRuledTable()]));
    expect(sheets[0].tables.map(getCellTexts)).toEqual([ROWS]);
  });

  it("recovers a table without rules", async () => {
    const { sheets } = await extractPdf(createPdf([drawText(80)]));
    expect(sheets[0].tables.map(getCellTexts)).toEqual([ROWS]);
  });

  it("omits text that a white box covers", async () => {
    const { sheets } = await extractPdf(createPdf([`${drawText(80)}\n1 g 118 202 70 16 re f`]));
    expect(getCellTexts(sheets[0].tables[0])[1]).toEqual(["Zoë Peña", "", "10:00-18:00", "OFF"]);
  });

  it("omits white text that lies behind other text", async () => {
    const whiteText = "q 1 g BT /F 10 Tf 125 206 Td (06:00-14:00) Tj ET Q";
    const { sheets } = await extractPdf(createPdf([`${whiteText}\n${drawText(80)}`]));
    expect(sheets[0].tables.map(getCellTexts)).toEqual([ROWS]);
  });

  it("keeps text that its cell clips out of the next cell", async () => {
    const clippedText =
      "q 96 180 56 20 re W n BT /F 10 Tf 97 186 Td (Training at the depot) Tj ET Q";
    const { sheets } = await extractPdf(createPdf([`${drawRuledTable()}\n${clippedText}`]));
    expect(getCellTexts(sheets[0].tables[0])[2].slice(1, 3)).toEqual([
      "Training at the depot",
      "14:00-22:00",
    ]);
  });

  it("joins the letters of a letter-spaced word", async () => {
    const letters = [..."SHIFT"].map((letter) => `(${letter}) Tj`).join(" ");
    const { sheets } = await extractPdf(
      createPdf([`${drawText(80)}\nBT /F 10 Tf 1.5 Tc 121 186 Td ${letters} ET`]),
    );
    expect(getCellTexts(sheets[0].tables[0])[2][1]).toBe("SHIFT");
  });

  it("reads the value of a form field", async () => {
    // Object 8, the content of the second page, serves as the field's appearance.
    const field = "<< /Subtype /Widget /FT /Tx /Rect [120 182 190 198] /AP << /N 8 0 R >> >>";
    const pdf = createPdf([drawText(80), "BT /F 10 Tf 1 4 Td (11:00-19:00) Tj ET"], {
      pageEntries: `/MediaBox [0 0 400 300] /Annots [${field}]`,
      streamEntries: "/BBox [0 0 70 16] /Resources << /Font << /F 3 0 R >> >>",
    });
    const { sheets } = await extractPdf(pdf);
    expect(getCellTexts(sheets[0].tables[0])[2][1]).toBe("11:00-19:00");
  });

  it("locates text on the image of its own page", async () => {
    const { sheets } = await extractPdf(createPdf([drawText(80), drawText(80)]));
    expect(findCell(sheets[1].tables[0], "Name").lines[0].region).toMatchObject({
      pageIndex: 1,
      left: expect.closeTo(41 / 400, 2),
      top: expect.closeTo(67 / 300, 2),
    });
  });

  it("turns a sideways page upright", async () => {
    const { sheets, pageImages } = await extractPdf(
      createPdf([drawRuledTable()], { pageEntries: "/MediaBox [0 0 400 300] /Rotate 90" }),
    );
    expect(sheets[0].tables.map(getCellTexts)).toEqual([ROWS]);
    expect(pageImages[0].width).toBeGreaterThan(pageImages[0].height);
  });

  it("marks text with a line through it", async () => {
    const { sheets } = await extractPdf(
      createPdf([`${drawText(80)}\n0.7 w 121 209.5 m 175 209.5 l S`]),
    );
    const struckLines = sheets[0].tables[0].cells
      .flatMap(({ lines }) => lines)
      .filter((line) => line.isStruckOut);
    expect(struckLines.map(({ text }) => text)).toEqual(["09:00-17:00"]);
  });

  it("reads a scanned page from its image, not from its invisible text", async () => {
    const jpeg = { bytes: loadPhoto("shadowed-grid").bytes, width: 1280, height: 960 };
    const { sheets } = await extractPdf(
      createPdf([`q 400 0 0 300 0 0 cm /I Do Q 3 Tr ${drawText(80)}`], { jpeg }),
    );
    expect(getCellTexts(sheets[0].tables[0])[0]).toEqual(
      expect.arrayContaining(["Gareth", "Declan"]),
    );
  });

  const passwordHash = `<${"ab".repeat(32)}>`;
  const encryption = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${passwordHash} /U ${passwordHash} >>`;
  it.each([
    ["is damaged", Buffer.from("%PDF-1.4\nnot a document"), "CORRUPT_FILE", /damaged/],
    [
      "needs a password",
      createPdf([""], { trailerEntries: encryption }),
      "UNSUPPORTED_FILE",
      /password/,
    ],
    ["has too many pages", createPdf(new Array(21).fill("")), "FILE_TOO_LARGE", /21 pages/],
    [
      "has an oversized page",
      createPdf([""], { pageEntries: "/MediaBox [0 0 9000 300]" }),
      "FILE_TOO_LARGE",
      /200 cm/,
    ],
  ])("rejects a file that %s", async (_, bytes, code, message) => {
    await expect(extractPdf(bytes)).rejects.toMatchObject({
      code,
      message: expect.stringMatching(message),
    });
  });
});
