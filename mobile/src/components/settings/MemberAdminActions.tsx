import type { Member } from "@rotapin/core/schemas/teams";
import { useMutation } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { Button, ListGroup, ListRow, Sheet, SwitchRow, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { removeMember, setMemberRole } from "@/lib/queries/team-management";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { showToast } from "@/lib/state/toast-store";
import { useRootNavigation } from "@/navigation/stack";

function AdminSwitch({ member, isSelf }: { member: Member; isSelf: boolean }) {
  const teamId = useCurrentTeam().id;
  const { mutate, isPending } = useMutation({
    mutationFn: (isAdmin: boolean) =>
      setMemberRole(teamId, member.userId, isAdmin ? "admin" : "member"),
  });

  async function confirmSteppingDown() {
    const isConfirmed = await requestConfirmation({
      title: "Stop being an admin?",
      message: "Only another admin can make you one again.",
      confirmLabel: "Step down",
      isDestructive: true,
    });
    if (isConfirmed) mutate(false);
  }

  return (
    <SwitchRow
      icon={ShieldCheck}
      label="Admin"
      description="Imports schedules, edits any shift and manages members"
      value={member.role === "admin"}
      disabled={isPending}
      onChange={isSelf ? confirmSteppingDown : mutate}
    />
  );
}

function RemoveMemberRow({ member }: { member: Member }) {
  const teamId = useCurrentTeam().id;
  const navigation = useRootNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [replacesCode, setReplacesCode] = useState(true);
  const { mutate, isPending } = useMutation({
    mutationFn: () => removeMember(teamId, member.userId, !replacesCode),
    onSuccess() {
      showToast(`${member.displayName} was removed`);
      navigation.goBack();
    },
  });

  return (
    <>
      <ListRow
        isDestructive
        icon={UserMinus}
        title="Remove from team"
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Remove ${member.displayName}?`}
        footer={
          <Button
            size="large"
            variant="danger"
            label="Remove"
            isLoading={isPending}
            onPress={() => mutate()}
          />
        }
      >
        <Text color="muted">
          They lose the schedule and chat right away, and their upcoming shifts become unassigned.
          They can only rejoin if an admin allows it.
        </Text>
        <ListGroup>
          <SwitchRow
            label="Get a new join code"
            description="The current code and invite link stop working"
            value={replacesCode}
            onChange={setReplacesCode}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}

export function MemberAdminActions({ member }: { member: Member }) {
  const isSelf = useCurrentUser().id === member.userId;
  return (
    <ListGroup>
      <AdminSwitch member={member} isSelf={isSelf} />
      {!isSelf && <RemoveMemberRow member={member} />}
    </ListGroup>
  );
}
