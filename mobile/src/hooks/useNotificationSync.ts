import { useEffect } from "react";
import { AppState } from "react-native";
import { registerBackgroundSync, unregisterBackgroundSync } from "@/lib/device/background-sync";
import { clearNotifications, presentAlerts } from "@/lib/notifications/alerts";
import { openNotificationLink } from "@/lib/notifications/open-link";
import { promptForPermissionOnce, useNotificationPermission } from "@/lib/notifications/permission";
import {
  applyEditsToReminders,
  applyShiftsToReminders,
  reconcileReminders,
} from "@/lib/notifications/reminders";
import { editQueue } from "@/lib/offline/shift-edits";
import { useAlerts } from "@/lib/queries/alerts";
import { usePreferences, useUpdatePreferences } from "@/lib/queries/preferences";
import { refreshReminders, useReminders } from "@/lib/queries/reminders";
import { subscribeToTeamEvents } from "@/lib/realtime/team-events";
import { getServices } from "@/lib/services";
import { useClockStore } from "@/lib/state/clock-store";
import { registerSignOutCleanup } from "@/lib/state/session-store";
import { showToast } from "@/lib/state/toast-store";

// Not effect cleanups: Android also unmounts the app when it destroys the activity.
registerSignOutCleanup(clearNotifications);
registerSignOutCleanup(unregisterBackgroundSync);

const reportReminderFailure = () => showToast("Couldn't update your reminders", "error");

function useReminderSync(): void {
  const permission = useNotificationPermission();
  const { data: reminders, dataUpdatedAt } = useReminders(permission);

  useEffect(() => {
    if (!reminders) return;
    reconcileReminders(reminders).catch(reportReminderFailure);
    // The prompt waits until there is a shift to be reminded of.
    if (permission === "requestable" && reminders.length > 0) void promptForPermissionOnce();
  }, [reminders, dataUpdatedAt, permission]);

  useEffect(
    () =>
      editQueue.store.subscribe(({ edits }, previous) => {
        const previousIds = new Set(previous.edits.map(({ id }) => id));
        const newEdits = edits.filter(({ id }) => !previousIds.has(id));
        if (newEdits.length > 0) applyEditsToReminders(newEdits).catch(reportReminderFailure);
        else void refreshReminders();
      }),
    [],
  );

  useEffect(
    () =>
      subscribeToTeamEvents((event) => {
        if (event.type !== "shifts.changed") return;
        applyShiftsToReminders(event.shifts).catch(reportReminderFailure);
      }),
    [],
  );
}

function useAlertPresentation(): void {
  const { data: alerts, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useAlerts();
  // An alert from the offline cache may have been superseded or seen on another device.
  const isFresh = isFetchedAfterMount && isSuccess;

  useEffect(() => {
    if (alerts && isFresh) void presentAlerts(alerts);
  }, [alerts, dataUpdatedAt, isFresh]);

  useEffect(
    () =>
      subscribeToTeamEvents((event, { isReplayed }) => {
        // A replayed alert may be outdated too; the refetch that it triggers presents it.
        if (isReplayed) return;
        if (event.type === "alerts.changed" && event.alert) void presentAlerts([event.alert]);
      }),
    [],
  );
}

/** Tells the server which clock format to use in e-mail and SMS. */
function useClockFormatReport(): void {
  const uses24HourClock = useClockStore((state) => state.uses24HourClock);
  const { data: preferences, dataUpdatedAt } = usePreferences();
  const { mutate } = useUpdatePreferences({ isSilent: true });
  const isOutdated = preferences !== undefined && preferences.uses24HourClock !== uses24HourClock;

  useEffect(() => {
    if (isOutdated && AppState.currentState === "active") mutate({ uses24HourClock });
  }, [isOutdated, dataUpdatedAt, uses24HourClock, mutate]);
}

/** Keeps the device's reminders and notifications in step with the server while signed in. */
export function useNotificationSync(): void {
  useReminderSync();
  useAlertPresentation();
  useClockFormatReport();
  useEffect(() => getServices().notifier.subscribeToTaps(openNotificationLink), []);
  useEffect(() => void registerBackgroundSync(), []);
}
