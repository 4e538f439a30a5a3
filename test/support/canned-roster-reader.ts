import { listDates } from "@rotapin/core/time/calendar";
import sharp from "sharp";

const SLOT_COUNT = 2;
const PAGE_SIZE = { width: 400, height: 300 };
const NO_MATCH = { memberId: null, isSuggestedMatch: false };
const REGION = { pageIndex: 0, left: 0.25, top: 0.5, width: 0.25, height: 0.1 };

export function createBlankImage() {
  return sharp({ create: { ...PAGE_SIZE, channels: 3, background: "white" } });
}

/** The reader's result for a sheet of seven days. Omitted fields of rows and cells get defaults. */
async function buildResult({ firstDate, rows = [], unreadCells = [], names = [] }) {
  const source = { ...NO_MATCH, rawText: "", region: REGION, cellReference: null };
  const defaults = {
    endWord: null,
    roleLabel: null,
    notes: null,
    confidence: 0.98,
    uncertainty: null,
  };
  return {
    rows: rows.map((row) => ({ ...source, ...defaults, ...row })),
    unreadCells: unreadCells.map((cell) => ({ ...source, ...cell })),
    people: names.map((rawName) => ({ rawName, ...NO_MATCH })),
    dates: firstDate ? listDates(firstDate, 7) : [],
    pageImages: [{ jpeg: await createBlankImage().jpeg().toBuffer(), ...PAGE_SIZE }],
  };
}

/**
 * A stand-in for the `rosterReader` service. Each read takes the next of `responses`: a sheet, or a
 * function of `(request, signal)` that returns one. With none left, it reads a blank image.
 */
export function createCannedRosterReader() {
  const responses = [];
  let freeSlotCount = SLOT_COUNT;

  async function read(request, signal) {
    const response = responses.shift() ?? {};
    return buildResult(typeof response === "function" ? await response(request, signal) : response);
  }

  return {
    responses,
    acquireSlot() {
      if (freeSlotCount === 0) return null;
      freeSlotCount -= 1;
      return { read, release: () => void (freeSlotCount += 1) };
    },
  };
}
