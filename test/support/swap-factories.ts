import { createShift, createTeam, getTeamDate } from "./factories";

/** Jonas works tomorrow and Priya the day after; Sana has no shift. */
export async function createSwapFixture(server, settings = {}) {
  const memberNames = ["Jonas Welde", "Priya Nandal", "Sana Kade"];
  const { team, admin, members } = await createTeam(server, { memberNames, ...settings });
  const [jonas, priya, sana] = members;
  return {
    team,
    admin,
    jonas,
    priya,
    sana,
    jonasShift: await createShift(jonas, team, { roleLabel: "Bar" }),
    priyaShift: await createShift(priya, team, { date: getTeamDate(team, 2) }),
    getRequest: (request) => admin.get(`/swaps/${request.id}`),
    getAssigneeId: async (shift) => (await admin.get(`/shifts/${shift.id}`)).assigneeId,
  };
}

/** Inserts `copyCount` copies of a stored request. */
export function copyRequest(server, request, copyCount) {
  return server.db.$executeRaw`
    INSERT INTO "SwapRequest"
    SELECT copy.* FROM "SwapRequest" request,
      (SELECT gen_random_uuid() AS id FROM generate_series(1, ${copyCount}::int)) generated,
      jsonb_populate_record(request, to_jsonb(generated)) copy
    WHERE request.id = ${request.id}::uuid`;
}

export function requestCover(user, shift, fields?) {
  return user.post("/swaps", { type: "cover", shiftId: shift.id, ...fields });
}

export function requestSwap(user, shift, targetShift) {
  return user.post("/swaps", { type: "swap", shiftId: shift.id, targetShiftId: targetShift.id });
}

export function offerOpenShift(admin, shift, fields?) {
  return admin.post("/swaps", { type: "openShift", shiftId: shift.id, ...fields });
}

/** Resolves to the response, whatever its status. */
export function sendAction(user, request, action) {
  return user.request("POST", `/swaps/${request.id}/${action}`);
}
