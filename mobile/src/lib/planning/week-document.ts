import type { Shift } from "@rotapin/core/schemas/shifts";
import { listDates } from "@rotapin/core/time/calendar";
import {
  formatDate,
  formatDuration,
  formatTime,
  type TimeDisplay,
} from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import { htmlEscape } from "escape-goat";
import type { PrintableDocument } from "@/lib/device/print";
import { formatTimeZone, joinDetails } from "@/lib/format";
import { formatCompactTime, formatFullWeekRange } from "@/lib/format-time";
import { isOvernight } from "@/lib/schedule/days";
import { getHue } from "@/theme/colors";
import { colors } from "@/theme/tokens";
import type { PersonDay, PersonWeek } from "./person-weeks";

const palette = colors.light;

// Printers omit backgrounds by default, so only borders and text carry meaning.
const CSS = `
  @page { size: landscape; margin: 10mm; }
  article { font: 8.5pt/1.3 Helvetica, Arial, sans-serif; color: ${palette.ink}; }
  h1 { display: flex; justify-content: space-between; gap: 12pt; margin: 0; }
  h1 span { font-size: 15pt; font-weight: bold; }
  p { margin: 2pt 0 8pt; }
  p, i { color: ${palette.muted}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit; }
  tr { break-inside: avoid; }
  th, td {
    padding: 3pt; border: 0.5pt solid ${palette.control};
    text-align: left; vertical-align: top; overflow-wrap: anywhere;
  }
  thead th { border-bottom: 1.5pt solid ${palette.ink}; }
  thead th:last-child { width: 6%; }
  td div { padding-left: 3pt; border-left: 2pt solid; break-inside: avoid; }
  td div + div { margin-top: 3pt; }
  b, i { display: block; }
  b span { white-space: nowrap; }
`;

interface WeekDocumentOptions {
  teamName: string;
  weekStart: string;
  weeks: PersonWeek[];
  display: TimeDisplay;
  now: Date;
}

function renderShift(shift: Shift, display: TimeDisplay): string {
  const color = getHue(shift.roleLabel, "light").text;
  const detail = joinDetails(shift.roleLabel, isOvernight(shift, display.timeZone) && "overnight");
  return htmlEscape`
    <div style="border-color: ${color}">
      <b><span>${formatCompactTime(shift.start, display)} –</span> <span>${formatCompactTime(shift.end, display)}</span></b>
      ${detail}
    </div>`;
}

function renderDay({ shifts, timeOff }: PersonDay, display: TimeDisplay): string {
  // The page is for the whole team, who may not see pending requests.
  const timeOffHtml = timeOff?.status === "approved" ? "<i>Time off</i>" : "";
  return `<td>${timeOffHtml}${shifts.map((shift) => renderShift(shift, display)).join("")}</td>`;
}

function renderRow({ name, days, durationMs }: PersonWeek, display: TimeDisplay): string {
  const daysHtml = days.map((day) => renderDay(day, display)).join("");
  return `<tr><th scope="row">${htmlEscape(name)}</th>${daysHtml}<td>${formatDuration(durationMs)}</td></tr>`;
}

/** The week as a people-by-days table, whose heading row repeats on every printed page. */
export function buildWeekDocument(options: WeekDocumentOptions): PrintableDocument {
  const { teamName, weekStart, weeks, display, now } = options;
  const range = formatFullWeekRange(weekStart);
  const printDate = formatDate(toWallTime(now, display.timeZone).date);
  const headingHtml = htmlEscape`
    <h1><span>${teamName}</span> <span>${range}</span></h1>
    <p>${formatTimeZone(display.timeZone)} time. Printed ${printDate}, ${formatTime(now, display)}.
      Check Rotapin for later changes.</p>`;
  const columnsHtml = ["Name", ...listDates(weekStart, 7).map((date) => formatDate(date)), "Hours"]
    .map((title) => `<th scope="col">${title}</th>`)
    .join("");
  const rowsHtml = weeks
    .filter(({ kind, shiftCount }) => kind === "member" || shiftCount > 0)
    .map((week) => renderRow(week, display))
    .join("");
  return {
    css: CSS,
    bodyHtml: `<article>${headingHtml}<table><thead><tr>${columnsHtml}</tr></thead><tbody>${rowsHtml}</tbody></table></article>`,
  };
}
