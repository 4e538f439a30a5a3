import { randomUUID } from "node:crypto";
import { DEFAULT_PREFERENCES } from "@rotapin/core/schemas/preferences";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { createMemoryApi } from "../support/memory-api";
import { buildShift, TEAM, USER } from "../support/records";

/** A time on a winter day far in the future, when London is on UTC. */
export const toInstant = (time) => `2099-01-06T${time}:00.000Z`;

export const SHIFT = buildShift({ start: toInstant("10:00"), end: toInstant("18:00") });

export function buildAlert(overrides = {}) {
  const { id: shiftId, assigneeId, start, end, roleLabel } = SHIFT;
  const after = { assigneeId, start, end, roleLabel };
  const before = { ...after, start: toInstant("09:00") };
  return {
    id: randomUUID(),
    userId: USER.id,
    teamId: TEAM.id,
    teamName: TEAM.name,
    teamTimeZone: TEAM.timezone,
    actorName: "Theo Brask",
    title: "Your shift starts 1 h later",
    body: "",
    target: { screen: "shift", shiftId },
    shiftId,
    content: {
      version: 1,
      timeZone: TEAM.timezone,
      cause: "manual",
      ownChanges: [{ id: randomUUID(), shiftId, before, after, hasNewNotes: false }],
      ownChangeCount: 1,
      newShiftCount: 0,
      teamChanges: [],
      notices: [],
      isTruncated: false,
    },
    names: {},
    updatedShifts: {},
    unconfirmedChangeIds: [],
    createdAt: new Date().toISOString(),
    seenAt: null,
    readAt: null,
    ...overrides,
  };
}

/** The in-memory API with preferences, reminders that follow its shifts, and an inbox. */
export function createNotificationApi({ shifts = [SHIFT], alerts = [] } = {}) {
  const api = Object.assign(createMemoryApi(shifts), {
    preferences: { ...DEFAULT_PREFERENCES },
    seenIds: [],
  });
  const buildReminder = ({ id, version, ...shift }) => ({
    ...shift,
    shiftId: id,
    shiftVersion: version,
    fireAt: new Date(
      Date.parse(shift.start) - api.preferences.reminderLeadMinutes * MINUTE_MS,
    ).toISOString(),
    teamName: TEAM.name,
    timeZone: TEAM.timezone,
  });
  Object.assign(api.routes, {
    "GET /alerts": () => alerts,
    "POST /alerts/seen": ({ data }) => api.seenIds.push(...JSON.parse(data).alertIds),
    "GET /me/preferences": () => api.preferences,
    "PATCH /me/preferences": ({ data }) => Object.assign(api.preferences, JSON.parse(data)),
    "GET /me/reminders": () =>
      [...api.shifts.values()].filter(({ deletedAt }) => !deletedAt).map(buildReminder),
  });
  return api;
}

/** Applies other people's edits to `SHIFT`. */
export function moveShiftOnServer(api, time) {
  api.shifts.set(SHIFT.id, { ...SHIFT, start: toInstant(time), version: 3 });
}

export function listFireTimes(notifier) {
  return [...notifier.reminders.values()].map(({ fireAt }) => fireAt.slice(11, 16));
}
