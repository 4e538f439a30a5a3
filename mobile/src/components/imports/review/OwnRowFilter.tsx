import ChevronDown from "lucide-react-native/icons/chevron-down";
import User from "lucide-react-native/icons/user";
import { Card, Icon, ListRow, OptionPicker, SwitchRow } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useReview } from "./review-context";

const LABEL = "Keep only my shifts";

/** Shows in the header for someone who is alone in their team, and in the footer otherwise. */
export function OwnRowFilter({ placement }: { placement: "header" | "footer" }) {
  const { review, applyEdit } = useReview();
  const memberId = useCurrentUser().id;
  const isAlone = useCurrentTeam().memberCount === 1;
  const isOn = review.onlyMemberId !== null;
  if (isAlone !== (placement === "header") || (!isOn && review.names.length < 2)) return null;

  const setIsOn = (value: boolean) =>
    applyEdit({ type: "keepOnlyMember", memberId: value ? memberId : null });

  function claimName(rawName: string) {
    applyEdit(
      { type: "mapNames", answers: [{ rawName, memberId }] },
      { onSuccess: () => setIsOn(true) },
    );
  }

  return (
    <Card className="p-0">
      {isOn || review.names.some((name) => name.memberId === memberId) ? (
        <SwitchRow icon={User} label={LABEL} value={isOn} onChange={setIsOn} />
      ) : (
        <OptionPicker
          label="Which name is yours?"
          options={review.names.flatMap(({ rawName }) =>
            rawName ? { value: rawName, label: rawName } : [],
          )}
          value={undefined}
          onChange={claimName}
        >
          <ListRow
            icon={User}
            title={LABEL}
            subtitle="Pick your name on the sheet"
            trailing={<Icon icon={ChevronDown} size={18} />}
          />
        </OptionPicker>
      )}
    </Card>
  );
}
