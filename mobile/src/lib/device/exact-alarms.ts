import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

const ANDROID_12_API_LEVEL = 31;

/** From Android 12, an alarm is on time only with a permission that JavaScript cannot read. */
export function hasExactAlarmSetting(): boolean {
  return Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;
}

export async function openExactAlarmSetting(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
