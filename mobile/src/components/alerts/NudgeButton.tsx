import { getNudgeCooldownMs } from "@rotapin/core/alerts/confirmation";
import type { UnconfirmedMember } from "@rotapin/core/schemas/acknowledgements";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ComponentProps } from "react";
import { Button } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { formatCount } from "@/lib/format";
import { useNudgeMembers } from "@/lib/queries/acknowledgements";
import { showToast } from "@/lib/state/toast-store";

type NudgeButtonProps = ComponentProps<typeof Button> & { members: UnconfirmedMember[] };

/** Nudges those of `members` who were not nudged in the last hour. */
export function NudgeButton({ members, ...buttonProps }: NudgeButtonProps) {
  const now = useNow();
  const { mutate, isPending } = useNudgeMembers();
  const eligibleIds = members
    .filter(({ nudgedAt }) => getNudgeCooldownMs(nudgedAt, now) === 0)
    .map(({ userId }) => userId);

  function sendNudge() {
    mutate(eligibleIds, {
      onSuccess: ({ userIds }) =>
        showToast(`Nudged ${formatCount(userIds.length, "person", "people")}`),
    });
  }

  return (
    <Button
      icon={BellRing}
      disabled={eligibleIds.length === 0}
      isLoading={isPending}
      onPress={sendNudge}
      {...buttonProps}
    />
  );
}
