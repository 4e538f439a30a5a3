import { useMutation } from "@tanstack/react-query";
import DoorOpen from "lucide-react-native/icons/door-open";
import { ListRow } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { deleteTeam, leaveTeam } from "@/lib/queries/team-management";
import { useMembers } from "@/lib/queries/teams";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { useRootNavigation } from "@/navigation/stack";

export function LeaveTeamRow() {
  const team = useCurrentTeam();
  const navigation = useRootNavigation();
  const members = useMembers();
  const adminCount = members.data?.filter(({ role }) => role === "admin").length;
  const isOnlyMember = team.memberCount === 1;
  const isOnlyAdmin = team.role === "admin" && adminCount === 1;
  const { mutate, isPending } = useMutation({ mutationFn: isOnlyMember ? deleteTeam : leaveTeam });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${team.name}?`,
      message: "You're its only member, so leaving deletes the team with its shifts and chat.",
      confirmLabel: "Delete team",
      isDestructive: true,
    });
    if (isConfirmed) mutate(team.id);
  }

  async function promptForAdmin() {
    const isConfirmed = await requestConfirmation({
      title: "Choose another admin first",
      message: `You're the only admin of ${team.name}, and a team always needs one.`,
      confirmLabel: "See members",
    });
    if (isConfirmed) navigation.navigate("Members");
  }

  async function confirmLeaving() {
    if (isOnlyMember) return confirmDeletion();
    if (isOnlyAdmin) return promptForAdmin();
    const isConfirmed = await requestConfirmation({
      title: `Leave ${team.name}?`,
      message: "Your upcoming shifts become unassigned, and the admins are told.",
      confirmLabel: "Leave team",
      isDestructive: true,
    });
    if (isConfirmed) mutate(team.id);
  }

  return (
    <ListRow
      isDestructive
      icon={DoorOpen}
      title="Leave team"
      trailing={null}
      disabled={isPending || members.isPending}
      onPress={confirmLeaving}
    />
  );
}
