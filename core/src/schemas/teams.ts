import * as z from "zod";
import { JOIN_CODE_LENGTH, MAX_TEAM_NAME_LENGTH } from "../limits";
import { createTextSchema, idSchema, instantSchema, timeZoneSchema } from "./common";

const memberRoleSchema = z.enum(["admin", "member"]);
export type MemberRole = z.infer<typeof memberRoleSchema>;

/** 0 is Sunday and 6 is Saturday, as in date-fns. */
const weekdaySchema = z.int().min(0).max(6);
const teamNameSchema = createTextSchema(MAX_TEAM_NAME_LENGTH).min(1, "Enter a team name");

/** A team as one of its members sees it. */
export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  joinCode: z.string(),
  requireApproval: z.boolean(),
  timezone: z.string(),
  weekStartsOn: weekdaySchema,
  /** Threshold of the short-rest warning; null turns it off. */
  minRestHours: z.int().nullable(),
  /** Threshold of the long-week warning; null turns it off. */
  maxWeeklyHours: z.int().nullable(),
  createdAt: instantSchema,
  /** The requesting user's role. */
  role: memberRoleSchema,
  memberCount: z.int(),
  /** The sequence number of the team's latest event. */
  eventSequence: z.int(),
});
export type Team = z.infer<typeof teamSchema>;

export const createTeamSchema = z.object({
  name: teamNameSchema,
  timezone: timeZoneSchema,
  weekStartsOn: weekdaySchema.optional(),
});
export type CreateTeamInput = z.infer<typeof createTeamSchema>;

export const updateTeamSchema = z
  .object({
    name: teamNameSchema,
    timezone: timeZoneSchema,
    weekStartsOn: weekdaySchema,
    requireApproval: z.boolean(),
    minRestHours: z.int().min(1).max(24).nullable(),
    maxWeeklyHours: z.int().min(1).max(168).nullable(),
  })
  .partial();
export type UpdateTeamInput = z.infer<typeof updateTeamSchema>;

export const joinTeamSchema = z.object({
  code: createTextSchema(40)
    .transform((code) => code.replace(/[\s-]/g, "").toUpperCase())
    .pipe(z.string().length(JOIN_CODE_LENGTH, "Enter the six-character code")),
});

/** What changing the team's time zone would do to its future shifts. */
export const timeZonePreviewSchema = z.object({
  shiftCount: z.int(),
  /** Shifts whose wall-clock time does not exist in the new zone and moves forward. */
  adjustedShiftCount: z.int(),
  cancelledRequestCount: z.int(),
});
export type TimeZonePreview = z.infer<typeof timeZonePreviewSchema>;

/** A person as teammates see them. It has no contact field by design. */
export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: memberRoleSchema,
  status: z.enum(["active", "removed"]),
  joinedAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const updateMemberSchema = z.object({ role: memberRoleSchema });
