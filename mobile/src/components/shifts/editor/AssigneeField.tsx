import type { Shift } from "@rotapin/core/schemas/shifts";
import User from "lucide-react-native/icons/user";
import { useController } from "react-hook-form";
import { SelectField } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useMembers } from "@/lib/queries/teams";
import type { ShiftFormControl } from "./ShiftTimeFields";

/** Display names by user id: the members, plus a former member who still holds `shift`. */
export function useAssigneeNames(shift: Shift | undefined): Map<string, string> {
  const user = useCurrentUser();
  const { data: members = [] } = useMembers();
  const names = new Map([[user.id, user.displayName]]);
  if (shift?.assigneeId && shift.assigneeName) names.set(shift.assigneeId, shift.assigneeName);
  for (const member of members) names.set(member.userId, member.displayName);
  return names;
}

export function AssigneeField({ control, shift }: { control: ShiftFormControl; shift?: Shift }) {
  const isAdmin = useCurrentTeam().role === "admin";
  const { field, fieldState } = useController({ control, name: "assigneeId" });
  const memberOptions = [...useAssigneeNames(shift)]
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const unassignedLabel = shift?.printedName ? `Unassigned (${shift.printedName})` : "Unassigned";

  return (
    <SelectField<string | null>
      label="Assignee"
      icon={User}
      options={[{ value: null, label: unassignedLabel }, ...memberOptions]}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      disabled={!isAdmin}
      hint={isAdmin ? undefined : "To give a shift to someone else, request a swap or a cover."}
    />
  );
}
