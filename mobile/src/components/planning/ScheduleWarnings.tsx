import {
  findScheduleWarnings,
  listAffectedWeeks,
  type PlannedShift,
  type ScheduleWarning,
} from "@rotapin/core/planning/warnings";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { Banner, Button, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { describeWarning, WARNING_TITLES } from "@/lib/planning/warning-text";
import { useShiftsOfWeeks, useTimeOffOfWeeks } from "@/lib/queries/planning";
import { useMembers } from "@/lib/queries/teams";

const INITIAL_LINE_COUNT = 3;
const LINES_PER_PAGE = 20;

function WarningBanner({ warnings }: { warnings: ScheduleWarning[] }) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const members = useMembers().data;
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);

  const lines = warnings.slice(0, lineCount).map((warning) => {
    const member = members?.find(({ userId }) => userId === warning.assigneeId);
    const assigneeName =
      warning.assigneeId === user.id ? null : (member?.displayName ?? "This person");
    return describeWarning(warning, { assigneeName, display });
  });

  const onlyWarning = warnings.length === 1 && warnings[0];
  if (onlyWarning) {
    return <Banner tone="warning" title={WARNING_TITLES[onlyWarning.kind]} message={lines[0]} />;
  }
  return (
    <Banner tone="warning" title={`${warnings.length} scheduling warnings`}>
      <View className="-mt-1.5 gap-1.5 pl-7">
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color="warning">
            {line}
          </Text>
        ))}
      </View>
      {warnings.length > lineCount && (
        <Button
          variant="ghost"
          label="Show more"
          onPress={() => setLineCount(lineCount + LINES_PER_PAGE)}
          className="-my-2 ml-4 self-start"
        />
      )}
    </Banner>
  );
}

/**
 * Non-blocking warnings about `shifts`, which are about to be saved. Each replaces the stored shift
 * that has its id, so pass a shift that is being removed with a null `assigneeId`.
 */
export function ScheduleWarnings({ shifts }: { shifts: PlannedShift[] }) {
  const team = useCurrentTeam();
  const weekStarts = useMemo(() => listAffectedWeeks(shifts, team), [shifts, team]);
  const storedShifts = useShiftsOfWeeks(weekStarts);
  const timeOff = useTimeOffOfWeeks(weekStarts);
  const warnings = useMemo(
    () => findScheduleWarnings({ candidates: shifts, storedShifts, timeOff, rules: team }),
    [shifts, storedShifts, timeOff, team],
  );
  return warnings.length > 0 && <WarningBanner warnings={warnings} />;
}
