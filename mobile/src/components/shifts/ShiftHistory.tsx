import type { Shift, ShiftChange } from "@rotapin/core/schemas/shifts";
import { isRecentlyChanged } from "@rotapin/core/shifts/rules";
import { View } from "react-native";
import { ChangeAcknowledgement } from "@/components/alerts/ChangeAcknowledgement";
import { Card, Divider, Section, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatTimestamp } from "@/lib/format-time";
import { useShiftChanges } from "@/lib/queries/shifts";
import { describeChange } from "@/lib/shifts/describe-change";
import { listDifferences } from "@/lib/shifts/differences";
import { DifferenceList } from "./DifferenceList";
import { SectionPlaceholder } from "./SectionPlaceholder";

function HistoryEntry({ shift, change, now }: { shift: Shift; change: ShiftChange; now: Date }) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const { before, after } = change;
  // A time zone change keeps wall-clock times, so its different instants are no visible change.
  const differences =
    before && after && change.cause !== "timeZoneChange"
      ? listDifferences(before, after, display)
      : [];
  const isHighlighted =
    differences.length > 0 && change.version === shift.version && isRecentlyChanged(shift, now);

  return (
    <Card testID="history-entry" tone={isHighlighted ? "warning" : undefined} className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-[55%] flex-1">
          <Text weight="bold">{describeChange(change, user.id, display.timeZone)}</Text>
          <Text variant="caption">{formatTimestamp(change.at, now, display)}</Text>
        </View>
        <ChangeAcknowledgement shift={shift} change={change} />
      </View>
      {differences.length > 0 && (
        <>
          <Divider className={isHighlighted ? "bg-warning-line" : undefined} />
          <DifferenceList differences={differences} />
        </>
      )}
    </Card>
  );
}

export function ShiftHistory({ shift }: { shift: Shift }) {
  const now = useNow();
  const { data: changes, error, isEnabled } = useShiftChanges(shift);
  if (!isEnabled) return null;

  return (
    <Section title="History">
      {changes ? (
        changes.map((change) => (
          <HistoryEntry key={change.id} shift={shift} change={change} now={now} />
        ))
      ) : (
        <SectionPlaceholder error={error} />
      )}
    </Section>
  );
}
