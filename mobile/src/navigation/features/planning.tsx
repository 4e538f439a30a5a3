import type { PathConfigMap } from "@react-navigation/native";
import { RootStack } from "../stack";

export type PlanningParamList = Record<never, never>;

export const planningScreens = <RootStack.Group>{null}</RootStack.Group>;

export const planningPaths: PathConfigMap<PlanningParamList> = {};
