import { recognizeUpright } from "@rotapin/backend/lib/roster/image/passes";
import { recognizeSegments } from "@rotapin/backend/lib/roster/image/recognition";
import { describe, expect, it, vi } from "vitest";
import { createFrames } from "./support/frames";

vi.mock("@rotapin/backend/lib/roster/image/passes", async (importOriginal) => ({
  ...(await importOriginal()),
  recognizeUpright: vi.fn(),
  recognizeSideways: async () => [],
}));

const CLEAR_LINES = ["06:00-14:00", "08:30-16:30", "17:00-23:00", "17:00-23:00"].map((text) =>
  createFrames(text),
);
const DOUBTFUL_LINE = createFrames("09:00-1", { 3: 0.5, 5: 0.5 }, ":00");

/** Reads a sheet whose lines give the same frames in every pass, and returns its first line. */
async function recognizeFirstLine(lines) {
  vi.mocked(recognizeUpright).mockImplementation(async (_pixels, segments) =>
    segments.map(({ top }) => lines[top].map((frame, x) => ({ x, frame }))),
  );
  const segments = lines.map((_, top) => ({ left: 0, right: 100, top, bottom: top + 16 }));
  const { entries } = await recognizeSegments(null, segments, { names: [], codes: [] });
  return entries[0];
}

describe("recognizeSegments", () => {
  it("reads a clear line once", async () => {
    expect((await recognizeFirstLine(CLEAR_LINES)).passes).toHaveLength(1);
  });

  it("reads a doubtful line of a clear sheet twice", async () => {
    expect((await recognizeFirstLine([DOUBTFUL_LINE, ...CLEAR_LINES])).passes).toHaveLength(2);
  });

  it("reads a doubtful time of a difficult sheet three times", async () => {
    expect((await recognizeFirstLine([DOUBTFUL_LINE, DOUBTFUL_LINE])).passes).toHaveLength(3);
  });

  it("keeps a clearly printed time that departs from the sheet's notation", async () => {
    const line = createFrames({ "": 0.99, 1: 0.01 }, "7:00-23:00");
    expect((await recognizeFirstLine([line, ...CLEAR_LINES])).text).toBe("7:00-23:00");
  });
});
