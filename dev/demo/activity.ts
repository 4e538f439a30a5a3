import { openDirectConversation } from "@rotapin/backend/lib/chat/conversations";
import { sendMessageInTransaction } from "@rotapin/backend/lib/chat/send";
import { createTimeOff } from "@rotapin/backend/lib/planning/time-off";
import { updateShift } from "@rotapin/backend/lib/shifts/editing";
import { performRequestAction } from "@rotapin/backend/lib/swaps/actions";
import { createRequest } from "@rotapin/backend/lib/swaps/creation";
import { runMemberTransaction } from "@rotapin/backend/lib/teams/transaction";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { addDays } from "@rotapin/core/time/calendar";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import type { DemoPersonKey, DemoTeam } from "./people";

function getDate({ team }: DemoTeam, dayOffset: number): string {
  return addDays(toWallTime(new Date(), team.timezone).date, dayOffset);
}

const addHour = (instant: string) => new Date(Date.parse(instant) + HOUR_MS).toISOString();

export async function seedTimeOff(demo: DemoTeam): Promise<void> {
  const { team, userIds, actAs } = demo;
  const dayOff = getDate(demo, 2);
  await createTimeOff(actAs("maya", 6 * DAY_MS), team.id, {
    userId: userIds.ines,
    startDate: dayOff,
    endDate: dayOff,
  });
  await createTimeOff(actAs("noah", DAY_MS), team.id, {
    startDate: getDate(demo, 16),
    endDate: getDate(demo, 18),
    reason: "My sister's wedding",
  });
}

/** Adds the last few hours in order: a moved shift, requests in each state, and the chat about them. */
export async function seedRecentActivity(demo: DemoTeam, shifts: Shift[]): Promise<void> {
  const { team, userIds } = demo;
  const actAs = (person: DemoPersonKey, ageMinutes: number) =>
    demo.actAs(person, ageMinutes * MINUTE_MS);
  const channel = await demo
    .actAs("maya")
    .db.conversation.findFirstOrThrow({ where: { teamId: team.id, kind: "team" } });

  function getShift(person: DemoPersonKey | null, dayOffset: number): Shift {
    const shift = shifts.find(
      ({ assigneeId, start }) =>
        assigneeId === (person && userIds[person]) &&
        toWallTime(start, team.timezone).date === getDate(demo, dayOffset),
    );
    if (!shift) throw new Error(`No demo shift for person ${person} at dayOffset ${dayOffset}`);
    return shift;
  }

  function postMessage(
    person: DemoPersonKey,
    ageMinutes: number,
    body: string,
    options?: { conversationId?: string; shiftId?: string },
  ) {
    const input = { conversationId: channel.id, body, ...options };
    return runMemberTransaction(actAs(person, ageMinutes), team.id, (transaction) =>
      sendMessageInTransaction(transaction, input),
    );
  }

  await postMessage("luca", 300, "The new sourdough is on the top rack. Tell me what you think!");
  await createRequest(actAs("theo", 240), { type: "openShift", shiftId: getShift(null, 2).id });
  const cover = await createRequest(actAs("theo", 180), {
    type: "cover",
    shiftId: getShift("theo", 3).id,
  });
  await performRequestAction(actAs("sana", 120), { id: cover.id, action: "offer" });

  const { id, version, start, end } = getShift("maya", 1);
  const notes = "Party of 14 at noon. Please set up the terrace before 11.";
  await updateShift(actAs("theo", 50), {
    id,
    version,
    start: addHour(start),
    end: addHour(end),
    notes,
  });
  await postMessage("theo", 48, "Maya, I moved you an hour later for the big booking.", {
    shiftId: id,
  });
  await postMessage("maya", 40, "Works for me, thanks!");

  await createRequest(actAs("priya", 25), {
    type: "swap",
    shiftId: getShift("priya", 2).id,
    targetShiftId: getShift("maya", 3).id,
  });
  const directChat = await openDirectConversation(actAs("priya", 24), team.id, userIds.maya);
  await postMessage("priya", 24, "I sent you a swap. No worries if it doesn't suit.", {
    conversationId: directChat.id,
  });

  await createRequest(actAs("jonas", 9), {
    type: "cover",
    shiftId: getShift("jonas", 2).id,
    note: "My exam got moved. Anyone free?",
  });
}
