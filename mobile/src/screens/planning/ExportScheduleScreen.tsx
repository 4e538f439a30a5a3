import { zodResolver } from "@hookform/resolvers/zod";
import type { DateRange } from "@rotapin/core/planning/date-ranges";
import { exportFilterSchema, type ExportFilter } from "@rotapin/core/schemas/planning";
import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { DateRangeFields } from "@/components/planning/DateRangeFields";
import { Banner, Button, ListGroup, RadioChips, Screen, SwitchRow } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToday } from "@/hooks/useNow";
import { shareTextFile } from "@/lib/device/share-file";
import { formatTimeZone } from "@/lib/format";
import { getMonthRange, getMonthStart } from "@/lib/planning/months";
import { fetchScheduleExport } from "@/lib/queries/planning";
import { parseDateParam } from "@/lib/schedule/days";
import { showToast } from "@/lib/state/toast-store";
import type { RootScreenProps } from "@/navigation/types";

function getWeekRange(date: string, weekStartsOn: number): DateRange {
  const startDate = getWeekStart(date, weekStartsOn);
  return { startDate, endDate: addDays(startDate, 6) };
}

function listPresets(today: string, weekStartsOn: number) {
  return [
    { label: "This week", value: getWeekRange(today, weekStartsOn) },
    { label: "Last week", value: getWeekRange(addDays(today, -7), weekStartsOn) },
    { label: "This month", value: getMonthRange(today) },
    { label: "Last month", value: getMonthRange(getMonthStart(today, -1)) },
  ];
}

async function exportSchedule(teamId: string, filter: ExportFilter) {
  const { csv, fileName, shiftCount } = await fetchScheduleExport(teamId, filter);
  if (shiftCount === 0) showToast("There are no shifts on these days", "info");
  else await shareTextFile(csv, { fileName, mimeType: "text/csv" });
}

export function ExportScheduleScreen({ route }: RootScreenProps<"ExportSchedule">) {
  const team = useCurrentTeam();
  const user = useCurrentUser();
  const today = useToday();
  const isOnline = useIsOnline();
  const [isMineOnly, setIsMineOnly] = useState(false);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(exportFilterSchema),
    defaultValues: getWeekRange(parseDateParam(route.params?.date, today), team.weekStartsOn),
  });
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });
  const presets = listPresets(today, team.weekStartsOn);
  const selectedPreset = presets.find(
    ({ value }) => value.startDate === startDate && value.endDate === endDate,
  );
  const { mutate, isPending } = useMutation({
    mutationFn: (range: DateRange) =>
      exportSchedule(team.id, { ...range, assigneeId: isMineOnly ? user.id : undefined }),
  });
  const submitForm = handleSubmit((range) => mutate(range));

  return (
    <Screen
      title="Export schedule"
      subtitle={team.name}
      footer={
        <Button
          size="large"
          icon={Download}
          label="Export CSV"
          isLoading={isPending}
          disabled={!isOnline}
          onPress={() => submitForm()}
        />
      }
    >
      <OfflineBanner />
      <RadioChips
        label="Period"
        options={presets}
        value={selectedPreset?.value}
        onChange={(range) => reset(range)}
        chipClassName="basis-[8rem]"
      />
      <DateRangeFields
        range={{ startDate, endDate }}
        errors={formState.errors}
        onChange={(name, date) => setValue(name, date, { shouldValidate: true })}
      />
      <ListGroup>
        <SwitchRow label="My shifts only" value={isMineOnly} onChange={setIsMineOnly} />
      </ListGroup>
      <Banner
        icon={FileSpreadsheet}
        title="Opens in any spreadsheet"
        message={`Each shift is a row with its name, date, start, end, role and notes, in ${formatTimeZone(team.timezone)} time. Rotapin can import the file again.`}
      />
    </Screen>
  );
}
