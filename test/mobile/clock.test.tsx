import { act, renderHook } from "@testing-library/react-native";
import { CurrentTeamContext } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";
import { TEAM } from "./support/records";
import { setAppState } from "./support/render-app";

const wrapper = ({ children }) => <CurrentTeamContext value={TEAM}>{children}</CurrentTeamContext>;
const renderToday = () => renderHook(useToday, { wrapper });

// 23:58:30 in London's summer time.
beforeEach(() => jest.setSystemTime(new Date("2027-07-05T22:58:30Z")));

test("today changes at the team's midnight, also after another component unmounts", async () => {
  const otherHook = renderToday();
  const { result } = renderToday();
  otherHook.unmount();

  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(result.current).toBe("2027-07-06");
});

test("today is read again on return to the app, whose timers were suspended", async () => {
  const { result } = renderToday();
  jest.setSystemTime(new Date("2027-07-08T09:00:00Z"));

  await setAppState("active");

  expect(result.current).toBe("2027-07-08");
});
