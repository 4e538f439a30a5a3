import { describeChangeSummary } from "@rotapin/core/alerts/change-wording";
import type { UnconfirmedMember } from "@rotapin/core/schemas/acknowledgements";
import BellOff from "lucide-react-native/icons/bell-off";
import { Avatar, Banner, Card, ListRow, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatCount, joinDetails } from "@/lib/format";
import { formatTimeAgo } from "@/lib/format-time";
import { AcknowledgeButton } from "./AcknowledgeButton";
import { AlertItemRows } from "./AlertItems";
import { NudgeButton } from "./NudgeButton";

interface UnconfirmedMemberCardProps {
  member: UnconfirmedMember;
  /** The team's display names, by user id. */
  names: Record<string, string>;
}

export function UnconfirmedMemberCard({ member, names }: UnconfirmedMemberCardProps) {
  const { userId, displayName, changes, shiftCount, nudgedAt } = member;
  const team = useCurrentTeam();
  const isCurrentUser = useCurrentUser().id === userId;
  const now = useNow();
  const reader = { userId, names, display: useTimeDisplay(), ownSubject: "Shift" };
  const omittedCount = shiftCount - changes.length;

  return (
    <Card className="p-0">
      <ListRow
        key={userId}
        leading={<Avatar userId={userId} name={displayName} size={36} />}
        title={isCurrentUser ? "You" : displayName}
        subtitle={joinDetails(
          formatCount(shiftCount, "shift"),
          nudgedAt && `Nudged ${formatTimeAgo(nudgedAt, now)}`,
        )}
        className="py-3"
        accessory={
          isCurrentUser ? (
            <AcknowledgeButton teamId={team.id} changeIds={changes.map(({ id }) => id)} />
          ) : (
            <NudgeButton
              members={[member]}
              variant="soft"
              label="Nudge"
              aria-label={`Nudge ${displayName}`}
            />
          )
        }
      />
      {member.isMuted && !isCurrentUser && (
        <Banner
          icon={BellOff}
          message="Their change alerts are off, so tell them yourself."
          className="mx-3 mb-3 rounded-xl"
        />
      )}
      <AlertItemRows items={changes.map((change) => describeChangeSummary(change, reader))} />
      {omittedCount > 0 && (
        <Text variant="caption" className="mx-3 border-t border-line py-2.5">
          And {formatCount(omittedCount, "more shift")}
        </Text>
      )}
    </Card>
  );
}
