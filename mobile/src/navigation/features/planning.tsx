import type { PathConfigMap } from "@react-navigation/native";
import { CalendarFeedScreen } from "@/screens/planning/CalendarFeedScreen";
import { CopyWeekScreen } from "@/screens/planning/CopyWeekScreen";
import { ExportScheduleScreen } from "@/screens/planning/ExportScheduleScreen";
import { MyMonthScreen } from "@/screens/planning/MyMonthScreen";
import { NewTimeOffScreen } from "@/screens/planning/NewTimeOffScreen";
import { RepeatShiftScreen } from "@/screens/planning/RepeatShiftScreen";
import { TimeOffScreen } from "@/screens/planning/TimeOffScreen";
import { WeeklyHoursScreen } from "@/screens/planning/WeeklyHoursScreen";
import { RootStack } from "../stack";

/** `date` is any day of the week to start from; the default is today. */
type WeekParams = { date?: string } | undefined;

export type PlanningParamList = {
  CopyWeek: WeekParams;
  RepeatShift: { shiftId: string };
  TimeOff: undefined;
  NewTimeOff: undefined;
  WeeklyHours: WeekParams;
  MyMonth: undefined;
  CalendarFeed: undefined;
  ExportSchedule: WeekParams;
};

export const planningScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CopyWeek" component={CopyWeekScreen} />
    <RootStack.Screen name="RepeatShift" component={RepeatShiftScreen} />
    <RootStack.Screen name="TimeOff" component={TimeOffScreen} />
    <RootStack.Screen name="NewTimeOff" component={NewTimeOffScreen} />
    <RootStack.Screen name="WeeklyHours" component={WeeklyHoursScreen} />
    <RootStack.Screen name="MyMonth" component={MyMonthScreen} />
    <RootStack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <RootStack.Screen name="ExportSchedule" component={ExportScheduleScreen} />
  </RootStack.Group>
);

export const planningPaths: PathConfigMap<PlanningParamList> = {
  CopyWeek: "app/copy-week",
  RepeatShift: "app/shifts/:shiftId/repeat",
  TimeOff: "app/time-off",
  NewTimeOff: "app/time-off/new",
  WeeklyHours: "app/hours",
  MyMonth: "app/month",
  CalendarFeed: "app/calendar-feed",
  ExportSchedule: "app/export",
};
