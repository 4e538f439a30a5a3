import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";
import type { RootParamList, TabParamList } from "./types";

export const navigationRef = createNavigationContainerRef<RootParamList>();

let pendingTarget: { name: keyof RootParamList; params: object | undefined } | null = null;

/** Opens the held target if its route exists. The container calls this on each state change. */
export function flushPendingNavigation(): void {
  if (!pendingTarget || !navigationRef.isReady()) return;
  const { name, params } = pendingTarget;
  if (!navigationRef.getRootState()?.routeNames.includes(name)) return;
  pendingTarget = null;
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === "Tabs" }));
}

/** Navigates from outside React. The target is held until sign-in and navigation are ready. */
export function navigateWhenReady<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
): void {
  pendingTarget = { name, params };
  flushPendingNavigation();
}

/** Returns to the schedule, at the week of `date` or the current week. */
export function openSchedule(date?: string): void {
  navigateWhenReady("Tabs", {
    screen: "Schedule",
    params: { screen: "Week", params: { date }, pop: true },
  });
}

export function openDay(date: string): void {
  navigateWhenReady("Tabs", { screen: "Schedule", params: { screen: "Day", params: { date } } });
}

export function openSwaps(params?: TabParamList["Swaps"]): void {
  navigateWhenReady("Tabs", { screen: "Swaps", params });
}

export function openChat(params?: TabParamList["Chat"]): void {
  navigateWhenReady("Tabs", { screen: "Chat", params });
}
