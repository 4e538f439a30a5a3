import { REMINDER_LEAD_MINUTES, type Preferences } from "@rotapin/core/schemas/preferences";
import { formatDuration } from "@rotapin/core/time/format";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { useMutation } from "@tanstack/react-query";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Timer from "lucide-react-native/icons/timer";
import { Platform, View } from "react-native";
import { ListGroup, ListRow, QueryState, RadioChips, Section, SwitchRow } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { hasExactAlarmSetting, openExactAlarmSetting } from "@/lib/device/exact-alarms";
import { usePreferences, useUpdatePreferences } from "@/lib/queries/preferences";
import { PermissionBanner } from "./PermissionBanner";

const LEAD_TIME_OPTIONS = [...REMINDER_LEAD_MINUTES, null].map((minutes) => ({
  value: minutes,
  label: minutes ? formatDuration(minutes * MINUTE_MS) : "Off",
}));

/** The chosen value shows while it is being saved, and reverts if saving fails. */
function usePreferenceField<Name extends keyof Preferences>(preferences: Preferences, name: Name) {
  const { mutate, isPending, variables } = useUpdatePreferences();
  const shownPreferences: Preferences = isPending ? { ...preferences, ...variables } : preferences;
  return {
    value: shownPreferences[name],
    onChange: (value: Preferences[Name]) => mutate({ [name]: value }),
  };
}

function LeadTimePicker({ preferences }: { preferences: Preferences }) {
  const { value, onChange } = usePreferenceField(preferences, "reminderLeadMinutes");
  return (
    <View className="pb-3">
      <ListRow
        icon={AlarmClock}
        title="Remind me before a shift"
        subtitle={Platform.OS === "web" ? "In a browser, only while Rotapin is open" : undefined}
      />
      <RadioChips
        label="Reminder lead time"
        options={LEAD_TIME_OPTIONS}
        value={value}
        onChange={onChange}
        className="gap-1 px-3"
      />
    </View>
  );
}

function PreferenceList({ preferences }: { preferences: Preferences }) {
  const usesEmail = useCurrentUser().authSubject.includes("@");
  const changesField = usePreferenceField(preferences, "notifyChanges");
  const fallbackField = usePreferenceField(preferences, "notifyFallback");
  const chatField = usePreferenceField(preferences, "notifyChat");
  const exactAlarmSetting = useMutation({ mutationFn: openExactAlarmSetting });

  return (
    <ListGroup>
      <LeadTimePicker preferences={preferences} />
      {hasExactAlarmSetting() && (
        <ListRow
          icon={Timer}
          title="On-time reminders"
          subtitle="Allow “Alarms & reminders”, or Android may deliver them late"
          onPress={() => exactAlarmSetting.mutate()}
        />
      )}
      <SwitchRow
        icon={CalendarClock}
        label="Shift changes"
        description="Your shifts, co-workers' times and swaps"
        {...changesField}
      />
      <SwitchRow
        icon={Mail}
        label={usesEmail ? "E-mail me missed changes" : "Text me missed changes"}
        description="If your shift changes and you don't see it in the app"
        value={changesField.value && fallbackField.value}
        onChange={fallbackField.onChange}
        disabled={!changesField.value}
      />
      <SwitchRow icon={MessageCircle} label="Chat messages" {...chatField} />
    </ListGroup>
  );
}

/** The notifications section of Settings. Its preferences apply to all of the user's teams. */
export function NotificationSettings() {
  return (
    <Section title="Notifications">
      <PermissionBanner />
      <QueryState query={usePreferences()}>
        {(preferences) => <PreferenceList preferences={preferences} />}
      </QueryState>
    </Section>
  );
}
