import { randomUUID } from "node:crypto";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { editQueue } from "@/lib/offline/shift-edits";
import { queryClient } from "@/lib/queries/query-client";
import { applyShiftsToCache } from "@/lib/queries/shift-cache";
import { buildUpdateEdit, submitEdit } from "@/lib/shifts/submit-edit";
import { buildShift } from "../support/records";
import { buildShiftToday, renderApp } from "../support/render-app";

const waitForCardText = (pattern) =>
  waitFor(() => expect(screen.getByTestId("shift-card")).toHaveTextContent(pattern));

test("an unsent edit does not hide a newer version's times", async () => {
  const shift = buildShiftToday("09:00", "17:00");
  const { api } = await renderApp({ shifts: [shift] });
  await waitForCardText(/9:00 AM/);
  api.fault = "dropRequest";
  await act(() => submitEdit(buildUpdateEdit(shift, { ...shift, roleLabel: "Terrace" })));
  await waitForCardText(/Terrace/);

  const movedShift = { ...buildShiftToday("07:00", "17:00"), id: shift.id, version: 2 };
  await act(async () => applyShiftsToCache(queryClient, [movedShift]));

  await waitForCardText(/7:00 AM – 5:00 PM/);
});

test("a refused edit of a shift that is not cached is not applied as a new shift", async () => {
  const shift = buildShift();
  const { api } = await renderApp();
  api.fault = "dropRequest";
  const refusal = { status: 409, code: "VERSION_CONFLICT", message: "Changed by someone else" };
  const edit = buildUpdateEdit(shift, { ...shift, notes: "Keys" });
  await act(() => editQueue.enqueue({ ...edit, id: randomUUID(), refusal }));

  await act(async () => fireEvent.press(screen.getByLabelText("Apply again")));

  expect(screen.getByRole("heading", { name: "Edit shift" })).toBeOnTheScreen();
});
