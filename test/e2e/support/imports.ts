import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { listDates } from "@rotapin/core/time/calendar";
import { formatDate } from "@rotapin/core/time/format";

const FONT_PATH = createRequire(import.meta.url).resolve(
  "@fontsource/arimo/files/arimo-latin-400-normal.woff2",
);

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

/** Draws a ruled week in the browser, so that a test's sheet can carry dates relative to today. */
export async function renderWeekPhoto(page, firstDate, cellsByName) {
  const rows = buildWeekTable(firstDate, cellsByName).map(
    (cells) => `<tr><td>${cells.join("<td>")}`,
  );
  const sheetPage = await page.context().newPage();
  await sheetPage.setViewportSize({ width: 1500, height: 800 });
  await sheetPage.setContent(`
    <meta name="viewport" content="width=device-width">
    <style>
      @font-face { font-family: Sheet; src: url(data:font/woff2;base64,${await readFile(FONT_PATH, "base64")}) }
      body, td { font: 22px Sheet; margin: 40px }
      table { border-collapse: collapse; width: 100% }
      td { border: 2px solid black; padding: 14px }
    </style>
    <p>Staff schedule</p><table>${rows.join("")}</table>`);
  const buffer = await sheetPage.screenshot({ type: "jpeg" });
  await sheetPage.close();
  return { name: "week.jpg", mimeType: "image/jpeg", buffer };
}

/** Presses the button that opens a picker, and picks `file`. */
export async function pickFile(page, buttonName, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooser).setFiles(file);
}
