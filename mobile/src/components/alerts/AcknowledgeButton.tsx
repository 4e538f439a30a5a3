import Check from "lucide-react-native/icons/check";
import { Button } from "@/components/ui";
import { useAcknowledgeChanges } from "@/lib/queries/acknowledgements";

export function AcknowledgeButton({ teamId, changeIds }: { teamId: string; changeIds: string[] }) {
  const { mutate, isPending } = useAcknowledgeChanges(teamId);
  return (
    <Button
      label="Got it"
      icon={Check}
      isLoading={isPending}
      onPress={() => mutate(changeIds)}
      className="px-4"
    />
  );
}
