import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { listDates } from "@rotapin/core/time/calendar";
import { formatDate } from "@rotapin/core/time/format";
import writeExcelFile from "write-excel-file/node";

const FONT_PATH = createRequire(import.meta.url).resolve(
  "@fontsource/arimo/files/arimo-latin-400-normal.woff2",
);
const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Longer than the server's own limit, so a slow read fails with the app's message. */
export const READING_TIMEOUT = { timeout: 70_000 };

/** `cellsByName` maps each printed name to the cells of its seven days. */
function buildWeekTable(firstDate, cellsByName) {
  const header = ["Name", ...listDates(firstDate, 7).map((date) => formatDate(date))];
  return [header, ...Object.entries(cellsByName).map(([name, cells]) => [name, ...cells])];
}

export function buildWeekCsv(firstDate, cellsByName) {
  const text = buildWeekTable(firstDate, cellsByName).join("\n");
  return { name: "week.csv", mimeType: "text/csv", buffer: Buffer.from(text) };
}

export async function buildWeekXlsx(firstDate, cellsByName) {
  const buffer = await writeExcelFile(buildWeekTable(firstDate, cellsByName)).toBuffer();
  return { name: "week.xlsx", mimeType: XLSX_MIME_TYPE, buffer };
}

function buildWeekHtml(firstDate, cellsByName) {
  const rows = buildWeekTable(firstDate, cellsByName).map(
    (cells) => `<tr><td>${cells.join("<td>")}`,
  );
  const title = `Staff schedule, week of ${formatDate(firstDate, "d MMMM yyyy")}`;
  return `<section><p>${title}</p><table>${rows.join("")}</table></section>`;
}

/** Renders `html` in the browser, so that a test's sheet can carry dates relative to today. */
async function renderSheet(page, html, capturePage) {
  const sheetPage = await page.context().newPage();
  await sheetPage.setViewportSize({ width: 1500, height: 800 });
  await sheetPage.setContent(`
    <meta name="viewport" content="width=device-width">
    <style>
      @font-face { font-family: Sheet; src: url(data:font/woff2;base64,${await readFile(FONT_PATH, "base64")}) }
      body, td { font: 22px Sheet; margin: 40px }
      section + section { break-before: page }
      table { border-collapse: collapse; width: 100% }
      td { border: 2px solid black; padding: 14px }
    </style>
    ${html}`);
  const buffer = await capturePage(sheetPage);
  await sheetPage.close();
  return buffer;
}

export async function renderWeekPhoto(page, firstDate, cellsByName) {
  const buffer = await renderSheet(page, buildWeekHtml(firstDate, cellsByName), (sheetPage) =>
    sheetPage.screenshot({ type: "jpeg" }),
  );
  return { name: "week.jpg", mimeType: "image/jpeg", buffer };
}

/** Renders one page for each of `firstDates`. */
export async function renderWeeksPdf(page, firstDates, cellsByName) {
  const html = firstDates.map((firstDate) => buildWeekHtml(firstDate, cellsByName)).join("");
  const buffer = await renderSheet(page, html, (sheetPage) =>
    sheetPage.pdf({ format: "A3", landscape: true }),
  );
  return { name: "weeks.pdf", mimeType: "application/pdf", buffer };
}

/** Presses the button that opens a picker, and picks `file`. */
export async function pickFile(page, buttonName, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooser).setFiles(file);
}
