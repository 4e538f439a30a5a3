import { act, screen } from "@testing-library/react-native";
import { navigateWhenReady, navigationRef } from "@/navigation/actions";
import { MEMBERS } from "./support/records";
import { buildShiftToday, renderApp, waitForIdleQueries } from "./support/render-app";

test("every screen of the root stack renders with the phone's components", async () => {
  const shift = buildShiftToday("09:00", "17:00");
  await renderApp({ shifts: [shift] });
  const params = { shiftId: shift.id, userId: MEMBERS[1].userId };
  const routeNames = navigationRef.getRootState().routeNames.filter((name) => name !== "Tabs");

  for (const routeName of routeNames) {
    await act(async () => navigateWhenReady(routeName, params));
    await waitForIdleQueries();

    // A render error replaces the whole navigator with the error boundary's fallback.
    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
    expect(await screen.findAllByRole("heading")).not.toHaveLength(0);
    await act(async () => navigationRef.goBack());
  }
});
