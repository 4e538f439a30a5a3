import type { ImportName } from "@rotapin/core/schemas/imports";
import Check from "lucide-react-native/icons/check";
import UserCheck from "lucide-react-native/icons/user-check";
import UserSearch from "lucide-react-native/icons/user-search";
import { Button, IconCircle } from "@/components/ui";
import { formatCount } from "@/lib/format";
import { useMembers } from "@/lib/queries/teams";
import { formatNameQuestion, MemberPicker } from "../MemberPicker";
import { QuestionCard } from "../QuestionCard";
import { useReview } from "./review-context";

// More cards than this would push the rows off the screen, so they are asked as one.
const MAX_SEPARATE_CARDS = 2;

/** One card for one or several names that have the same status. */
function NameQuestion({ names }: { names: ImportName[] }) {
  const { applyEdit, openSheet } = useReview();
  const { data: members = [] } = useMembers();
  const onlyName = names.length === 1 ? names[0] : undefined;
  const isSuggested = names.every(({ status }) => status === "suggested");
  const shiftCount = formatCount(
    names.reduce((sum, { rowCount }) => sum + rowCount, 0),
    "shift",
  );
  const getMemberName = ({ memberId }: ImportName) =>
    members.find(({ userId }) => userId === memberId)?.displayName ?? "a member";

  function getWording() {
    if (onlyName && isSuggested) {
      return {
        title: `Is “${onlyName.rawName}” ${getMemberName(onlyName)}?`,
        detail: `The closest name in the team · ${shiftCount}`,
      };
    }
    if (onlyName) {
      const reason = onlyName.rawName ? "No member matches" : "The sheet has no name";
      return { title: formatNameQuestion(onlyName.rawName), detail: `${reason} · ${shiftCount}` };
    }
    if (isSuggested) {
      return {
        title: `Are these ${names.length} matches right?`,
        detail: names.map((name) => `${name.rawName} → ${getMemberName(name)}`).join("\n"),
      };
    }
    return {
      title: `${names.length} names match no member`,
      detail: `Their ${shiftCount} keep the printed name, and you link each person when they join.`,
    };
  }

  return (
    <QuestionCard
      leading={<IconCircle icon={isSuggested ? UserCheck : UserSearch} />}
      {...getWording()}
    >
      {onlyName ? (
        <MemberPicker
          printedName={onlyName.rawName}
          memberId={undefined}
          placeholder={isSuggested ? "Someone else" : undefined}
          onChange={(memberId) =>
            applyEdit({ type: "mapNames", answers: [{ ...onlyName, memberId }] })
          }
          className="grow"
        />
      ) : (
        <Button
          variant="soft"
          label="Choose members"
          onPress={() => openSheet({ type: "names" })}
          className="grow"
        />
      )}
      <Button
        variant="outline"

        icon={isSuggested ? Check : undefined}
        label={isSuggested ? "Yes" : "Leave unassigned"}
        onPress={() => applyEdit({ type: "mapNames", answers: names })}
        className="grow px-2"
      />
    </QuestionCard>
  );
}

export function NameQuestions() {
  const { review } = useReview();
  return (["unknown", "suggested"] as const).map((status) => {
    const names = review.names.filter((name) => name.status === status && name.rowCount > 0);
    if (names.length > MAX_SEPARATE_CARDS) return <NameQuestion key={status} names={names} />;
    return names.map((name) => <NameQuestion key={name.rawName} names={[name]} />);
  });
}
