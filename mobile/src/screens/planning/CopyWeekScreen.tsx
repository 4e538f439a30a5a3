import {
  listWeekCopyRequests,
  summarizeCopies,
  type ShiftCopy,
} from "@rotapin/core/planning/copies";
import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { useMutation } from "@tanstack/react-query";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { CopyNotices } from "@/components/planning/copies/CopyNotices";
import { CopyRow } from "@/components/planning/copies/CopyRow";
import { CopyWeekPicker, type CopyWeeks } from "@/components/planning/copies/CopyWeekPicker";
import {
  Button,
  EmptyState,
  NotAllowedState,
  QueryState,
  Screen,
  SectionLabel,
  Text,
  VirtualList,
} from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToday } from "@/hooks/useNow";
import { useShiftCopies } from "@/hooks/useShiftCopies";
import { useToggleSet } from "@/hooks/useToggleSet";
import { formatCount } from "@/lib/format";
import { formatDayHeading } from "@/lib/format-time";
import { deriveQuery } from "@/lib/queries/derived-query";
import { copyWeek } from "@/lib/queries/planning";
import { useWeekShifts } from "@/lib/queries/shifts";
import { useMembers } from "@/lib/queries/teams";
import { parseDateParam } from "@/lib/schedule/days";
import { showToast } from "@/lib/state/toast-store";
import { openSchedule } from "@/navigation/actions";
import type { RootScreenProps } from "@/navigation/types";

const TITLE = "Copy a week";

/** Computed from the live schedule, so it follows changes that others make while it is open. */
function useCopyPreview(weeks: CopyWeeks) {
  const { timezone } = useCurrentTeam();
  const sourceQuery = useWeekShifts(weeks.sourceWeekStart);
  const targetQuery = useWeekShifts(weeks.targetWeekStart);
  const membersQuery = useMembers();
  const requests = useMemo(
    () => sourceQuery.data && listWeekCopyRequests(sourceQuery.data, weeks, timezone),
    [sourceQuery.data, weeks, timezone],
  );
  const copies = useShiftCopies(requests, targetQuery.data);
  return deriveQuery(copies, [sourceQuery, targetQuery, membersQuery]);
}

function CopyWeekPreview({ initialWeekStart }: { initialWeekStart: string }) {
  const team = useCurrentTeam();
  const today = useToday();
  const isOnline = useIsOnline();
  const [excludedIds, toggleExcludedId] = useToggleSet<string>();
  const [weeks, setWeeks] = useState({
    sourceWeekStart: initialWeekStart,
    targetWeekStart: addDays(initialWeekStart, 7),
  });
  const preview = useCopyPreview(weeks);
  const copies = preview.data;
  const includedCopies = useMemo(
    () => (copies ?? []).filter((copy) => copy.isDuplicate || !excludedIds.has(copy.source.id)),
    [copies, excludedIds],
  );
  const { createdCount } = summarizeCopies(includedCopies);

  const { mutate, isPending } = useMutation({
    mutationFn: () => copyWeek(team.id, { ...weeks, excludedShiftIds: [...excludedIds] }),
    onSuccess: (summary) => {
      showToast(`${formatCount(summary.createdCount, "shift")} copied`);
      openSchedule(weeks.targetWeekStart);
    },
  });

  function renderCopy({ item: copy, index }: { item: ShiftCopy; index: number }) {
    const isFirstOfDay = copy.date !== copies?.[index - 1]?.date;
    return (
      <View className="gap-2 px-4 pb-2">
        {isFirstOfDay && (
          <SectionLabel title={formatDayHeading(copy.date, today)} className="pt-1.5" />
        )}
        <CopyRow
          copy={copy}
          isExcluded={excludedIds.has(copy.source.id)}
          onToggle={() => toggleExcludedId(copy.source.id)}
        />
      </View>
    );
  }

  return (
    <Screen
      scroll={false}
      title={TITLE}
      subtitle={team.name}
      backIcon="close"
      footer={
        <>
          <Text variant="caption" className="text-center">
            Nobody is alerted until you copy.
          </Text>
          <Button
            size="large"
            label={
              createdCount > 0 ? `Copy ${formatCount(createdCount, "shift")}` : "Nothing to copy"
            }
            isLoading={isPending}
            disabled={createdCount === 0 || !isOnline}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <VirtualList
        data={copies ?? []}
        renderItem={renderCopy}
        keyExtractor={({ source }) => source.id}
        ListHeaderComponent={
          <View className="gap-2 px-4 pb-2 pt-4">
            <OfflineBanner />
            <CopyWeekPicker weeks={weeks} onChange={setWeeks} />
            <CopyNotices copies={includedCopies} />
          </View>
        }
        ListEmptyComponent={
          <QueryState query={preview}>
            {() => (
              <EmptyState
                icon={CalendarDays}
                title="No shifts that week"
                message="Choose another week to copy from."
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

export function CopyWeekScreen({ route }: RootScreenProps<"CopyWeek">) {
  const { role, weekStartsOn } = useCurrentTeam();
  const date = parseDateParam(route.params?.date, useToday());
  if (role === "admin")
    return <CopyWeekPreview initialWeekStart={getWeekStart(date, weekStartsOn)} />;
  return (
    <Screen title={TITLE}>
      <NotAllowedState message="Only admins can copy a week." />
    </Screen>
  );
}
