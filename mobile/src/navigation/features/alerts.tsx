import type { PathConfigMap } from "@react-navigation/native";
import { AlertsScreen } from "@/screens/alerts/AlertsScreen";
import { UnconfirmedChangesScreen } from "@/screens/alerts/UnconfirmedChangesScreen";
import { RootStack } from "../stack";

export type AlertsParamList = {
  Alerts: undefined;
  UnconfirmedChanges: undefined;
};

export const alertsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Alerts" component={AlertsScreen} />
    <RootStack.Screen name="UnconfirmedChanges" component={UnconfirmedChangesScreen} />
  </RootStack.Group>
);

export const alertsPaths: PathConfigMap<AlertsParamList> = {
  Alerts: "app/alerts",
  UnconfirmedChanges: "app/unconfirmed-changes",
};
