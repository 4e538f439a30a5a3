import { randomUUID } from "node:crypto";

const CREATED_AT = "2027-01-01T00:00:00.000Z";

export const USER = {
  id: "00000000-0000-4000-8000-000000000001",
  authSubject: "maya@example.com",
  displayName: "Maya Okoro",
  contactHidden: true,
  createdAt: CREATED_AT,
};

export const SESSION = { token: "test-token", user: USER };

export const TEAM = {
  id: "00000000-0000-4000-8000-000000000002",
  name: "Larkfield Café",
  joinCode: "ABCDEF",
  requireApproval: false,
  timezone: "Europe/London",
  weekStartsOn: 1,
  minRestHours: null,
  maxWeeklyHours: null,
  createdAt: CREATED_AT,
  role: "admin",
  memberCount: 2,
  eventSequence: 0,
};

export const MEMBERS = [
  { userId: USER.id, displayName: USER.displayName, role: "admin" },
  { userId: "00000000-0000-4000-8000-000000000003", displayName: "Theo Brask", role: "member" },
].map((member) => ({ ...member, status: "active", joinedAt: CREATED_AT }));

export function buildShift(overrides = {}) {
  return {
    id: randomUUID(),
    teamId: TEAM.id,
    assigneeId: USER.id,
    assigneeName: USER.displayName,
    start: "2027-03-09T09:00:00.000Z",
    end: "2027-03-09T17:00:00.000Z",
    roleLabel: null,
    notes: null,
    printedName: null,
    source: "manual",
    importJobId: null,
    version: 1,
    changedAt: null,
    deletedAt: null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
