import type { PathConfigMap } from "@react-navigation/native";
import { RootStack } from "../stack";

export type TeamParamList = {
  MemberProfile: { userId: string };
  ShareSchedule: { weekStart: string };
};

export const teamScreens = <RootStack.Group>{null}</RootStack.Group>;

export const teamPaths: PathConfigMap<TeamParamList> = {};
