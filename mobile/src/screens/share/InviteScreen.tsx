import { useMutation } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { InviteCard } from "@/components/share/InviteCard";
import { Button, Screen, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { regenerateJoinCode } from "@/lib/queries/team-management";
import { requestConfirmation } from "@/lib/state/confirmation-store";

export function InviteScreen() {
  const team = useCurrentTeam();
  const { mutate, isPending } = useMutation({ mutationFn: regenerateJoinCode });

  async function confirmNewCode() {
    const isConfirmed = await requestConfirmation({
      title: "Get a new code?",
      message: "The current code, link and QR code will stop working. Members stay in the team.",
      confirmLabel: "New code",
    });
    if (isConfirmed) mutate(team.id);
  }

  return (
    <Screen title="Invite people" subtitle={team.name}>
      <InviteCard />
      <Text variant="caption" className="text-center">
        Anyone with the code or link can join, see the schedule and read the team chat.
      </Text>
      {team.role === "admin" && (
        <Button
          variant="ghost"
          icon={RefreshCw}
          label="Get a new code"
          isLoading={isPending}
          onPress={confirmNewCode}
        />
      )}
    </Screen>
  );
}
