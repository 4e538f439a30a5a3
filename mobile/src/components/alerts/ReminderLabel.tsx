import { getReminderFireTime } from "@rotapin/core/reminders/fire-time";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDate, formatTime, type TimeDisplay } from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Icon, Sheet, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { useNotificationPermission } from "@/lib/notifications/permission";
import { usePreferences } from "@/lib/queries/preferences";
import { PermissionBanner } from "./PermissionBanner";

/** Names the weekday if the reminder is on the day before the shift. */
function formatLabel(fireAt: string, shift: Shift, display: TimeDisplay): string {
  const { date } = toWallTime(fireAt, display.timeZone);
  const isSameDay = date === toWallTime(shift.start, display.timeZone).date;
  const time = formatTime(fireAt, display);
  return isSameDay ? `Reminder ${time}` : `Reminder ${formatDate(date, "EEE")} ${time}`;
}

function BlockedReminderLabel({ label }: { label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, notifications are off`}
        onPress={() => setIsOpen(true)}
        className="z-10 -my-3.5 min-h-11 flex-row items-center gap-1 active:opacity-70"
      >
        <Icon icon={AlarmClockOff} color="warning" size={15} />
        <Text variant="caption" color="warning" className="underline">
          {label}
        </Text>
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Shift reminders">
        <PermissionBanner />
      </Sheet>
    </>
  );
}

/** When the reminder for the user's own shift will fire. */
export function ReminderLabel({ shift }: { shift: Shift }) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const permission = useNotificationPermission();
  const leadMinutes = usePreferences().data?.reminderLeadMinutes ?? null;
  const fireAt = getReminderFireTime(shift.start, leadMinutes, useNow());
  if (!fireAt || shift.assigneeId !== user.id) return null;

  const label = formatLabel(fireAt, shift, display);
  if (permission && permission !== "granted") return <BlockedReminderLabel label={label} />;
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={AlarmClock} size={15} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
