import { strToU8, zipSync } from "fflate";

const MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const OFFICE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const PACKAGE = "http://schemas.openxmlformats.org/package/2006";
const NUMBER_FORMAT_IDS = { general: 0, date: 14, time: 20, struckOut: 0 };

function formatCell(cell, reference) {
  if (typeof cell === "string")
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const { value = cell, format = "general", formula } = cell;
  const style = Object.keys(NUMBER_FORMAT_IDS).indexOf(format);
  return `<c r="${reference}" s="${style}">${formula ? `<f>${formula}</f>` : ""}<v>${value}</v></c>`;
}

function formatWorksheet({ rows, merges = [], hiddenRows = [] }) {
  const rowElements = rows.map((cells, index) => {
    const cellElements = cells.map((cell, column) =>
      formatCell(cell, `${String.fromCharCode(65 + column)}${index + 1}`),
    );
    return `<row r="${index + 1}" hidden="${Number(hiddenRows.includes(index + 1))}">${cellElements.join("")}</row>`;
  });
  const mergeElements = merges.map((range) => `<mergeCell ref="${range}"/>`);
  return `<worksheet xmlns="${MAIN}"><sheetData>${rowElements.join("")}</sheetData><mergeCells>${mergeElements.join("")}</mergeCells></worksheet>`;
}

function formatRelationships(targets) {
  const elements = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Type="${OFFICE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE}/relationships">${elements.join("")}</Relationships>`;
}

/** Builds an XLSX file. A cell is a string, a number, or `{ value, format, formula }`. */
export function createWorkbook(tabs, extraFiles = {}) {
  const tabElements = tabs.map(
    ({ name, isHidden }, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" state="${isHidden ? "hidden" : "visible"}" r:id="rId${index}"/>`,
  );
  const styleElements = Object.entries(NUMBER_FORMAT_IDS).map(
    ([format, id]) =>
      `<xf numFmtId="${id}" fontId="${Number(format === "struckOut")}" applyNumberFormat="1"/>`,
  );
  const files = {
    "[Content_Types].xml": `<Types xmlns="${PACKAGE}/content-types"><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    "_rels/.rels": formatRelationships([["officeDocument", "xl/workbook.xml"]]),
    "xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${OFFICE}"><sheets>${tabElements.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": formatRelationships([
      ...tabs.map((_, index) => ["worksheet", `worksheets/sheet${index}.xml`]),
      ["styles", "styles.xml"],
    ]),
    "xl/styles.xml": `<styleSheet xmlns="${MAIN}"><fonts><font/><font><strike/></font></fonts><cellXfs>${styleElements.join("")}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      tabs.map((tab, index) => [`xl/worksheets/sheet${index}.xml`, formatWorksheet(tab)]),
    ),
    ...extraFiles,
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])),
    { level: 1 },
  );
}
