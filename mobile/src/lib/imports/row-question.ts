import type { ImportRow, RowUncertainty } from "@rotapin/core/schemas/imports";
import { formatDate } from "@rotapin/core/time/format";
import type { WallInterval } from "@rotapin/core/time/zones";
import { formatCompactWallTime } from "@/lib/format-time";

const MAX_ANSWERS = 3;

const REASON_PROMPTS: Record<RowUncertainty["reason"], string> = {
  ambiguousMeridiem: "am or pm?",
  unclearTime: "Right times?",
  missingEnd: "No end time",
  unusualDuration: "Unusual length",
  unclearCode: "Right code?",
  unclearName: "Right person?",
  unclearDate: "Right day?",
  struckOut: "Crossed out?",
  totalMismatch: "Hours don't match the total",
  clockChange: "Moved by the clock change",
  fullDay: "24 hours long?",
};

interface RowQuestion {
  prompt: string;
  /** Empty if the row has no end, which only the editor can supply. */
  answers: { label: string; times: WallInterval }[];
}

const getSortKey = ({ date, start, end }: WallInterval) => date + start + end;

function listReadings(row: ImportRow, { alternatives }: RowUncertainty): WallInterval[] {
  const readings = [row, ...alternatives].flatMap(({ date, start, end }) =>
    end ? { date, start, end } : [],
  );
  return [...new Map(readings.map((reading) => [getSortKey(reading), reading])).values()]
    .slice(0, MAX_ANSWERS)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** The question to ask about an uncertain row, with answers that name only what differs. */
export function getRowQuestion(
  row: ImportRow,
  uncertainty: RowUncertainty,
  uses24HourClock: boolean,
): RowQuestion {
  const reasonPrompt = REASON_PROMPTS[uncertainty.reason];
  if (row.end === null) return { prompt: reasonPrompt, answers: [] };

  const readings = listReadings(row, uncertainty);
  const isVarying = (field: keyof WallInterval) =>
    readings.some((times) => times[field] !== row[field]);
  const formatTime = (time: string) => formatCompactWallTime(time, uses24HourClock);
  const formatRange = ({ start, end }: WallInterval) => `${formatTime(start)} – ${formatTime(end)}`;
  const getMeridiem = ({ start }: WallInterval) => (start < "12:00" ? "AM" : "PM");
  const buildQuestion = (prompt: string, getLabel: (times: WallInterval) => string) => ({
    prompt,
    answers: readings.map((times) => ({ label: getLabel(times), times })),
  });

  if (readings.length === 1) return buildQuestion(reasonPrompt, () => "Looks right");
  if (isVarying("date")) {
    const hasSameTimes = !isVarying("start") && !isVarying("end");
    return buildQuestion("Which day?", (times) =>
      hasSameTimes ? formatDate(times.date) : `${formatDate(times.date)}, ${formatRange(times)}`,
    );
  }
  if (!isVarying("start")) return buildQuestion("Ends when?", ({ end }) => formatTime(end));
  if (!isVarying("end")) return buildQuestion("Starts when?", ({ start }) => formatTime(start));
  const isMeridiemChoice =
    uncertainty.reason === "ambiguousMeridiem" &&
    new Set(readings.map(getMeridiem)).size === readings.length;
  if (!isMeridiemChoice) return buildQuestion("Which times?", formatRange);
  return uses24HourClock
    ? buildQuestion("Starts when?", ({ start }) => start)
    : buildQuestion(reasonPrompt, getMeridiem);
}
