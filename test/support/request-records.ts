export const NOW = new Date("2027-03-08T09:00:00Z");

export const ACTORS = {
  requester: { userId: "requester", role: "member" },
  target: { userId: "target", role: "member" },
  teammate: { userId: "teammate", role: "member" },
  admin: { userId: "admin", role: "admin" },
};

/** An open request that expires a day after `NOW`. */
export function buildRequest(type, overrides = {}) {
  const isSwap = type === "swap";
  const shift = {
    start: "2027-03-09T09:00:00.000Z",
    end: "2027-03-09T17:00:00.000Z",
    roleLabel: "Bar",
  };
  const targetShift = {
    start: "2027-03-10T12:00:00.000Z",
    end: "2027-03-10T20:00:00.000Z",
    roleLabel: null,
  };
  return {
    id: "request",
    teamId: "team",
    type,
    status: "open",
    shiftId: "shift",
    shift,
    part: null,
    partShiftId: null,
    targetShiftId: isSwap ? "targetShift" : null,
    targetShift: isSwap ? targetShift : null,
    requesterId: type === "openShift" ? "admin" : "requester",
    requesterName: type === "openShift" ? "Maya Okoro" : "Jonas Welde",
    targetUserId: isSwap ? "target" : null,
    targetUserName: isSwap ? "Priya Nandal" : null,
    takerId: null,
    takerName: null,
    note: null,
    createdAt: NOW.toISOString(),
    expiresAt: shift.start,
    completedAt: null,
    closedAt: null,
    closedById: null,
    closedByName: null,
    cancelReason: null,
    ...overrides,
  };
}
