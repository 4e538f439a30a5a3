import type { NamedShiftState } from "@rotapin/core/schemas/shifts";
import type { Team } from "@rotapin/core/schemas/teams";

/** "1 shift" or "3 shifts" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "9 members · Admin" */
export function formatMembership({ memberCount, role }: Team): string {
  return joinDetails(formatCount(memberCount, "member"), role === "admin" && "Admin");
}

/** "New York" for America/New_York */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/)[0] ?? displayName;
}

/** The assignee's name, the name on the imported sheet, or "Unassigned". */
export function getAssigneeName(
  shift: Pick<NamedShiftState, "assigneeName" | "printedName">,
): string {
  return shift.assigneeName ?? shift.printedName ?? "Unassigned";
}

/** "You" for the current user, and otherwise `getAssigneeName`. */
export function getAssigneeLabel(
  shift: Pick<NamedShiftState, "assigneeId" | "assigneeName" | "printedName">,
  currentUserId: string,
): string {
  return shift.assigneeId === currentUserId ? "You" : getAssigneeName(shift);
}
