import { screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { buildShiftToday, renderApp, setAppState } from "./support/render-app";

test("times switch from 9:00 PM to 21:00 when the user returns from the phone's settings", async () => {
  await renderApp({ shifts: [buildShiftToday("21:00", "23:00")] });
  expect(await screen.findByTestId("shift-card")).toHaveTextContent(/9:00 PM – 11:00 PM/);

  await setAppState("background");
  getCalendars.mockReturnValue([{ ...getCalendars()[0], uses24hourClock: true }]);
  await setAppState("active");

  expect(screen.getByTestId("shift-card")).toHaveTextContent(/21:00 – 23:00/);
});
