import Link from "lucide-react-native/icons/link";
import { Avatar, Button } from "@/components/ui";
import { formatCount } from "@/lib/format";
import { useImportMemory, useSaveNameAlias } from "@/lib/queries/import-memory";
import { useMembers } from "@/lib/queries/teams";
import { showToast } from "@/lib/state/toast-store";
import { QuestionCard } from "./QuestionCard";

/** Offers, one person at a time, to give a late joiner the shifts printed under their name. */
export function NameLinkPrompt() {
  const name = useImportMemory().data?.unlinkedNames.find((entry) => entry.suggestedMemberId);
  const member = useMembers().data?.find(({ userId }) => userId === name?.suggestedMemberId);
  const { mutate, isPending } = useSaveNameAlias();
  if (!name || !member) return null;

  const { printedName, shiftCount } = name;
  const onSuccess = () => showToast(`${member.displayName} now has these shifts`);
  return (
    <QuestionCard
      leading={<Avatar userId={member.userId} name={member.displayName} size={36} />}
      title={`Are these ${member.displayName}'s shifts?`}
      detail={`${formatCount(shiftCount, "upcoming shift")} printed as “${printedName}”`}
    >
      <Button
        variant="outline"
        label="No"
        disabled={isPending}
        onPress={() => mutate({ printedName, memberId: null })}
        className="flex-1"
      />
      <Button
        icon={Link}
        label="Link shifts"
        disabled={isPending}
        onPress={() => mutate({ printedName, memberId: member.userId }, { onSuccess })}
        className="flex-1"
      />
    </QuestionCard>
  );
}
