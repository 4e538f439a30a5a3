import { groupBy, sumBy } from "@rotapin/core/collections";
import { getShare, maxBy } from "../collections";
import { getShiftMinutes, type Shift } from "./shifts";

const TOLERANCE_MINUTES = 4;
const MIN_AGREEING_SHARE = 0.6;
const MIN_TOTAL_COUNT = 3;
// The unpaid breaks that totals commonly exclude: `minutes` from each shift above `threshold`.
const BREAK_RULES = [
  { minutes: 0, threshold: 0 },
  ...[30, 45, 60].flatMap((minutes) =>
    [0, 240, 300, 359, 360, 420, 479].map((threshold) => ({ minutes, threshold })),
  ),
];

function parseTotalMinutes(text: string): number | null {
  const match = /^(\d{1,3})(?:[:h](\d\d)(?::00)?|[.,](\d+))? ?\p{L}{0,7}\.?$/u.exec(text);
  return match && Number(`${match[1]}.${match[3] ?? 0}`) * 60 + Number(match[2] ?? 0);
}

/**
 * Checks shifts against printed hour totals and returns whether each one agrees. The result is
 * empty unless most totals agree, because otherwise they measure something else, such as contracts.
 */
export function checkTotals(shifts: Shift[]): Map<Shift, boolean> {
  const totals = [...groupBy(shifts, ({ draft }) => draft.totalCell)].flatMap(([cell, group]) => {
    const minutes = cell && parseTotalMinutes(cell.text);
    return minutes && group.every(({ times }) => times.end !== null) ? { minutes, group } : [];
  });
  const agrees = (
    { minutes, group }: (typeof totals)[number],
    rule: (typeof BREAK_RULES)[number],
  ) => {
    const durations = group.map(({ times }) => getShiftMinutes(times));
    const paidMinutes = sumBy(
      durations,
      (duration) => duration - (duration > rule.threshold ? rule.minutes : 0),
    );
    return Math.abs(paidMinutes - minutes) <= TOLERANCE_MINUTES;
  };
  const getAgreement = (rule: (typeof BREAK_RULES)[number]) =>
    getShare(totals, (total) => agrees(total, rule));
  const rule = maxBy(BREAK_RULES, getAgreement);
  if (!rule || totals.length < MIN_TOTAL_COUNT || getAgreement(rule) < MIN_AGREEING_SHARE)
    return new Map();
  return new Map(
    totals.flatMap((total) => {
      const isAgreeing = agrees(total, rule);
      return total.group.map((shift) => [shift, isAgreeing]);
    }),
  );
}
