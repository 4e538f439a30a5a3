import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { SwapsTab } from "@/lib/swaps/lists";
import type { AlertsParamList } from "./features/alerts";
import type { ChatParamList } from "./features/chat";
import type { ImportsParamList } from "./features/imports";
import type { PlanningParamList } from "./features/planning";
import type { SwapsParamList } from "./features/swaps";
import type { TeamParamList } from "./features/team";

export type ScheduleParamList = {
  /** `date` is any day of the week to show; the default is today. */
  Week: { date?: string } | undefined;
  Day: { date: string };
};

export type TabParamList = {
  Schedule: NavigatorScreenParams<ScheduleParamList> | undefined;
  Swaps: { tab?: SwapsTab } | undefined;
  Chat: { shiftId?: string } | undefined;
  Settings: undefined;
};

export interface ShiftEditorParams {
  /** The shift to edit; without it, the editor adds one. */
  shiftId?: string;
  date?: string;
  /** The default is the current user; the empty string means unassigned. */
  assigneeId?: string;
  /** A refused edit whose values fill the form. */
  editId?: string;
}

export type RootParamList = {
  SignIn: undefined;
  DisplayName: undefined;
  FirstTeam: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TeamPicker: undefined;
  ShiftDetail: { shiftId: string };
  ShiftEditor: ShiftEditorParams | undefined;
} & AlertsParamList &
  ChatParamList &
  ImportsParamList &
  PlanningParamList &
  SwapsParamList &
  TeamParamList;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type ScheduleScreenProps<Name extends keyof ScheduleParamList> = NativeStackScreenProps<
  ScheduleParamList,
  Name
>;
