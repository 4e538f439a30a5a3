import type { Member } from "@rotapin/core/schemas/teams";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { InviteButton } from "@/components/share/InviteButton";
import { Avatar, EmptyState, ListRow, QueryState, SearchList } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { joinDetails } from "@/lib/format";
import { useMembers } from "@/lib/queries/teams";
import { matchesSearch } from "@/lib/search";

interface MemberListProps {
  includesSelf?: boolean;
  footer?: ReactElement | null;
  onSelect: (userId: string) => void;
}

/** The current team's members under a search field. It fills a screen that does not scroll. */
export function MemberList({ includesSelf = false, footer, onSelect }: MemberListProps) {
  const [searchText, setSearchText] = useState("");
  const currentUserId = useCurrentUser().id;
  const query = useMembers();
  const isListed = ({ userId, displayName }: Member) =>
    (includesSelf || userId !== currentUserId) && matchesSearch(displayName, searchText);

  const emptyState = searchText.trim() ? (
    <EmptyState
      icon={Search}
      title="No one by that name"
      message="Check the spelling, or type less of it."
    />
  ) : (
    <EmptyState
      icon={Users}
      title="No teammates yet"
      message="They join with your team's code or link."
    >
      <InviteButton />
    </EmptyState>
  );

  return (
    <QueryState query={query}>
      {(members) => (
        <SearchList
          searchLabel="Find a teammate"
          searchText={searchText}
          onSearchTextChange={setSearchText}
          data={members.filter(isListed)}
          keyExtractor={({ userId }) => userId}

          ListEmptyComponent={emptyState}
          ListFooterComponent={footer}

          renderItem={({ item: { userId, displayName, role } }) => (
            <ListRow
              title={displayName}
              value={joinDetails(userId === currentUserId && "You", role === "admin" && "Admin")}
              leading={<Avatar userId={userId} name={displayName} />}
              onPress={() => onSelect(userId)}
              className="px-0 py-2.5"
            />
          )}
        />
      )}
    </QueryState>
  );
}
