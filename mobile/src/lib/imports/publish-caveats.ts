import type { ImportRow, Review } from "@rotapin/core/schemas/imports";
import { formatCount } from "@/lib/format";

/** What the admin confirms before publishing. Empty for a clean review. */
export function listPublishCaveats(rows: ImportRow[], { counts, unreadCells }: Review): string[] {
  const uncertainCount = rows.filter(({ uncertainty }) => uncertainty).length;
  const unreadCount = unreadCells.length;
  return [
    counts.removed > 0 &&
      `${formatCount(counts.removed, "shift")} will be removed from the schedule.`,
    uncertainCount > 0 && `You haven't checked ${formatCount(uncertainCount, "doubtful shift")}.`,
    unreadCount > 0 && `${formatCount(unreadCount, "unread cell")} will be left out.`,
  ].filter((caveat) => caveat !== false);
}
