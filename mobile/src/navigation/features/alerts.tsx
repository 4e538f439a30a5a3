import type { PathConfigMap } from "@react-navigation/native";
import { RootStack } from "../stack";

export type AlertsParamList = Record<never, never>;

export const alertsScreens = <RootStack.Group>{null}</RootStack.Group>;

export const alertsPaths: PathConfigMap<AlertsParamList> = {};
