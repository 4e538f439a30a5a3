import { groupBy } from "@rotapin/core/collections";
import type { TimeOff } from "@rotapin/core/schemas/planning";
import type { MemberRole } from "@rotapin/core/schemas/teams";

const SECTION_TITLES = ["Needs approval", "Your time off", "Teammates", "Recently ended"] as const;
type SectionTitle = (typeof SECTION_TITLES)[number];

interface Viewer {
  userId: string;
  role: MemberRole;
}

function getSectionTitle(timeOff: TimeOff, viewer: Viewer, today: string): SectionTitle | null {
  const isApproved = timeOff.status === "approved";
  if (timeOff.status === "pending" && viewer.role === "admin") return "Needs approval";
  if (timeOff.endDate < today) return isApproved ? "Recently ended" : null;
  if (timeOff.userId === viewer.userId) return "Your time off";
  return isApproved ? "Teammates" : null;
}

/** Orders `entries` by section. Rejected and cancelled entries are listed only for their owner. */
export function buildTimeOffRows(entries: TimeOff[], viewer: Viewer, today: string) {
  const sections = groupBy(entries, (timeOff) => getSectionTitle(timeOff, viewer, today));
  return SECTION_TITLES.flatMap((title) =>
    (sections.get(title) ?? []).map((timeOff, index) => ({
      timeOff,
      heading: index === 0 ? title : null,
    })),
  );
}
