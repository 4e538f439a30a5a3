import Ban from "lucide-react-native/icons/ban";
import { UnblockButton } from "@/components/chat/UnblockButton";
import { Avatar, EmptyState, ListGroup, ListRow, QueryState, Screen, Text } from "@/components/ui";
import { useBlockedPeople } from "@/lib/queries/moderation";

export function BlockedPeopleScreen() {
  const query = useBlockedPeople();
  return (
    <Screen title="Blocked people">
      <QueryState query={query}>
        {(people) =>
          people.length === 0 ? (
            <EmptyState
              icon={Ban}
              title="No one is blocked"
              message="To stop someone's direct messages, open your chat with them and use the menu at the top."
            />
          ) : (
            <>
              <Text color="muted">
                You get no direct messages from these people. You still see them in team chat.
              </Text>
              <ListGroup>
                {people.map((person) => (
                  <ListRow
                    key={person.userId}
                    title={person.displayName}
                    leading={<Avatar userId={person.userId} name={person.displayName} />}
                    accessory={<UnblockButton person={person} />}
                  />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
