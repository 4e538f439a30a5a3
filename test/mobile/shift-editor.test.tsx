import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { toWallInterval } from "@rotapin/core/time/zones";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { MEMBERS, TEAM } from "./support/records";
import { buildShiftToday, renderApp } from "./support/render-app";

async function openEditor() {
  const shift = buildShiftToday("09:00", "17:00");
  const { api } = await renderApp({ shifts: [shift] });
  fireEvent.press(await screen.findByTestId("shift-card"));
  fireEvent.press(await screen.findByLabelText("Edit"));
  await screen.findByLabelText("Save shift");
  return { api, getStoredShift: () => api.shifts.get(shift.id) };
}

const pressSave = () => act(async () => fireEvent.press(screen.getByLabelText("Save shift")));

/** Opens the platform's time picker and answers with `time`, which the picker holds in UTC. */
async function pickTime(label, time) {
  const pickerDate = new Date(`2000-01-01T${time}:00Z`);
  fireEvent.press(screen.getByLabelText(label));
  const { onValueChange } =
    Platform.OS === "ios"
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => onValueChange({}, pickerDate));
  if (Platform.OS === "ios") fireEvent.press(screen.getByLabelText("Done"));
}

test("the time picker's value is saved as wall-clock time in the team's zone", async () => {
  const { getStoredShift } = await openEditor();

  await pickTime("End time", "18:30");
  await pressSave();

  await screen.findByText("Shift saved");
  expect(toWallInterval(getStoredShift(), TEAM.timezone)).toMatchObject({
    start: "09:00",
    end: "18:30",
  });
});

test("the assignee picker reassigns the shift", async () => {
  const { getStoredShift } = await openEditor();

  fireEvent.press(screen.getByLabelText("Assignee"));
  const { children, onValueChange } = screen.UNSAFE_getByType(Picker).props;
  const item = children.find((child) => child.props.label === "Theo Brask");
  await act(async () => onValueChange(item.props.value));
  if (Platform.OS === "ios") fireEvent.press(screen.getByLabelText("Done"));
  await pressSave();

  await screen.findByText("Shift saved");
  expect(getStoredShift().assigneeId).toBe(MEMBERS[1].userId);
});

test("a stale version shows the conflict and the other person's edit", async () => {
  const { api, getStoredShift } = await openEditor();
  const stored = getStoredShift();
  api.shifts.set(stored.id, { ...stored, version: 2, roleLabel: "Terrace" });

  fireEvent.changeText(screen.getByLabelText("Notes"), "Bring the keys");
  await pressSave();

  expect(await screen.findByText("This shift was changed by someone else")).toBeOnTheScreen();
  expect(await screen.findByText("Terrace")).toBeOnTheScreen();
});

test("a 401 while saving returns to Sign in", async () => {
  const { api } = await openEditor();
  api.isTokenRevoked = true;

  fireEvent.changeText(screen.getByLabelText("Notes"), "Bring the keys");
  await pressSave();

  expect(await screen.findByLabelText("Send me a code")).toBeOnTheScreen();
});
