import CheckCheck from "lucide-react-native/icons/check-check";
import { ListRow } from "@/components/ui";
import { formatCount } from "@/lib/format";
import { useUnconfirmedMembers } from "@/lib/queries/acknowledgements";
import { useRootNavigation } from "@/navigation/stack";

function describeCount(memberCount: number): string {
  if (memberCount === 0) return "Everyone is up to date";
  return `Waiting for ${formatCount(memberCount, "person", "people")}`;
}

/** For admins of the current team. */
export function UnconfirmedChangesRow() {
  const navigation = useRootNavigation();
  const members = useUnconfirmedMembers().data;
  return (
    <ListRow
      icon={CheckCheck}
      title="Unconfirmed changes"
      subtitle={members && describeCount(members.length)}
      onPress={() => navigation.navigate("UnconfirmedChanges")}
    />
  );
}
