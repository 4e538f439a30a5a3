import { zodResolver } from "@hookform/resolvers/zod";
import { countRangeDays, formatDateRange } from "@rotapin/core/planning/date-ranges";
import { createTimeOffSchema } from "@rotapin/core/schemas/planning";
import { addDays } from "@rotapin/core/time/calendar";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { useForm, useWatch } from "react-hook-form";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { DateRangeFields } from "@/components/planning/DateRangeFields";
import { AffectedShifts } from "@/components/planning/time-off/AffectedShifts";
import { Banner, Button, FormTextField, Screen, SelectField } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToday } from "@/hooks/useNow";
import { getErrorMessage } from "@/lib/api/errors";
import { formatCount } from "@/lib/format";
import { useMembers } from "@/lib/queries/teams";
import { useCreateTimeOff } from "@/lib/queries/time-off";
import { showToast } from "@/lib/state/toast-store";
import type { RootScreenProps } from "@/navigation/types";

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function NewTimeOffScreen({ navigation }: RootScreenProps<"NewTimeOff">) {
  const team = useCurrentTeam();
  const user = useCurrentUser();
  const today = useToday();
  const isOnline = useIsOnline();
  const { data: members = [] } = useMembers();
  const { mutate, isPending, error } = useCreateTimeOff();
  const isAdmin = team.role === "admin";

  const tomorrow = addDays(today, 1);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createTimeOffSchema),
    defaultValues: { userId: user.id, startDate: tomorrow, endDate: tomorrow, reason: "" },
  });
  const [userId = user.id, startDate, endDate] = useWatch({
    control,
    name: ["userId", "startDate", "endDate"],
  });
  const range = { startDate, endDate };
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeAfterSave() {
    showToast(isAdmin ? "Time off added" : "Request sent");
    disableDiscardGuard();
    navigation.popTo("TimeOff");
  }
  const submitForm = handleSubmit((input) => mutate(input, { onSuccess: closeAfterSave }));

  return (
    <Screen
      title={isAdmin ? "Add time off" : "Request time off"}
      subtitle={team.name}
      backIcon="close"
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            size="large"
            label={isAdmin ? "Save" : "Send request"}
            isLoading={isPending}
            disabled={!isOnline}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <OfflineBanner />
      {isAdmin && (
        <SelectField
          label="Person"
          options={members.map((member) => ({ value: member.userId, label: member.displayName }))}
          value={userId}
          onChange={(value) => setValue("userId", value, CHANGE_OPTIONS)}
        />
      )}
      <DateRangeFields
        range={range}
        errors={formState.errors}
        onChange={(name, date) => setValue(name, date, CHANGE_OPTIONS)}
      />
      {createTimeOffSchema.safeParse(range).success && (
        <>
          <Banner
            icon={TreePalm}
            title={formatDateRange(range, today)}
            detail={formatCount(countRangeDays(range), "day")}
          />
          <AffectedShifts userId={userId} range={range} />
        </>
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        hint={`Only ${userId === user.id ? "you" : "this person"} and the team's admins see the reason.`}
        multiline
      />
    </Screen>
  );
}
