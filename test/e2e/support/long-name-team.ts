import { buildInterval, createShift, createTeam, getTeamDate } from "../../support/factories";
import { importFile } from "../../support/imports";
import { createTimeOff } from "../../support/planning-factories";
import { getTeamChannel, openDirectConversation, sendMessage } from "../../support/socket-client";
import { requestCover, requestSwap } from "../../support/swap-factories";
import { buildWeekCsv } from "./imports";

const ROLE_LABEL = "Senior front of house duty manager";
const LONG_TEXT = "Directions: https://example.com/staff-entrance/loading-dock/second-door-left";

/** A team with names near their length limits, and with data for each screen. */
export async function createLongNameTeam(server) {
  const { team, admin, members } = await createTeam(server, {
    name: "St Bartholomew's Riverside Restaurant and Conference Centre",
    adminName: "Maximiliana Featherstonehaugh-Okoro",
    memberNames: ["Bartholomew Wolfeschlegelsteinhausen"],
    // The week starts today, so the next days are in the current week on any date.
    timezone: "UTC",
    weekStartsOn: new Date().getUTCDay(),
  });
  const [member] = members;
  const date = getTeamDate(team, 1);
  const createShiftFor = (assignee, dayOffset) =>
    createShift(admin, team, {
      assignee,
      date: getTeamDate(team, dayOffset),
      start: "22:30",
      end: "10:30",
      roleLabel: ROLE_LABEL,
      notes: LONG_TEXT,
    });

  const shift = await createShiftFor(admin, 1);
  const { id, version } = await createShiftFor(member, 1);
  await admin.patch(`/shifts/${id}`, { version, ...buildInterval(team, date, "12:30", "23:30") });
  await requestCover(member, await createShiftFor(member, 2), { note: LONG_TEXT });
  await requestSwap(member, await createShiftFor(member, 3), await createShiftFor(admin, 4));
  await createTimeOff(member, team, { startDate: date, reason: LONG_TEXT });

  const message = await sendMessage(server, member, await getTeamChannel(member, team), LONG_TEXT);
  await admin.post(`/messages/${message.id}/reports`, { reason: LONG_TEXT });
  await sendMessage(server, member, await openDirectConversation(member, team, admin), LONG_TEXT);

  const { buffer } = buildWeekCsv(getTeamDate(team, 14), {
    [member.displayName]: ["08:00-16:00", "6-11", "N", "", "09:00-17:00", "", ""],
    "Anastasia Papadopoulou-Smythe": ["", "09:00-17:00", "", "17:00-close", "", "", ""],
  });
  const importJob = await importFile(admin, team, buffer);

  return { team, admin, member, date, shift, importJob };
}
