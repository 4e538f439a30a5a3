import CheckCheck from "lucide-react-native/icons/check-check";
import { View } from "react-native";
import { NudgeButton } from "@/components/alerts/NudgeButton";
import { UnconfirmedMemberCard } from "@/components/alerts/UnconfirmedMemberCard";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { EmptyState, QueryState, Screen, Text, VirtualList } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useUnconfirmedMembers } from "@/lib/queries/acknowledgements";
import { useMembers } from "@/lib/queries/teams";

export function UnconfirmedChangesScreen() {
  const team = useCurrentTeam();
  const user = useCurrentUser();
  const paddingBottom = useBottomInset();
  const query = useUnconfirmedMembers();
  const { data: teamMembers = [] } = useMembers();
  const names = Object.fromEntries(
    teamMembers.map((member) => [member.userId, member.displayName]),
  );
  const otherMembers = query.data?.filter(({ userId }) => userId !== user.id) ?? [];

  const header = (
    <View className="gap-3 p-4 pb-3">
      <OfflineBanner query={query} />
      {otherMembers.length > 0 && (
        <Text color="muted" className="px-0.5">
          These people have yet to tap “Got it”. A nudge alerts them again, at most once an hour.
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      title="Unconfirmed changes"
      subtitle={team.name}
      scroll={false}
      footer={
        otherMembers.length > 1 && (
          <NudgeButton members={otherMembers} size="large" label="Nudge everyone" />
        )
      }
    >
      <QueryState query={query}>
        {(members) => (
          <VirtualList
            data={members}
            keyExtractor={({ userId }) => userId}
            contentContainerStyle={{ paddingBottom }}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState
                icon={CheckCheck}
                tone="success"
                title="Everyone is up to date"
                message="When someone's shift changes, they're listed here until they confirm it."
              />
            }
            renderItem={({ item }) => (
              <View className="px-4 pb-2.5">
                <UnconfirmedMemberCard member={item} names={names} />
              </View>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
