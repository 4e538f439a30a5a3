import type { Member } from "@rotapin/core/schemas/teams";
import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";
import { Button, ListGroup, ListRow, Section } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { allowRejoin, useRemovedMembers } from "@/lib/queries/team-management";
import { showToast } from "@/lib/state/toast-store";

function RemovedMemberRow({ member }: { member: Member }) {
  const teamId = useCurrentTeam().id;
  const { mutate, isPending } = useMutation({
    mutationFn: () => allowRejoin(teamId, member.userId),
    onSuccess: () => showToast(`${member.displayName} can join again with the code`),
  });
  return (
    <ListRow
      title={member.displayName}
      accessory={
        <Button variant="soft" label="Allow back" isLoading={isPending} onPress={() => mutate()} />
      }
    />
  );
}

export function RemovedMembers() {
  const members = useRemovedMembers().data ?? [];
  if (members.length === 0) return null;
  return (
    <View className="pt-3">
      <Section title="Removed" detail="Can't rejoin">
        <ListGroup>
          {members.map((member) => (
            <RemovedMemberRow key={member.userId} member={member} />
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}
