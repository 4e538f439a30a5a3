import * as z from "zod";
import { alertEventSchemas } from "./alerts";
import { chatEventSchemas } from "./chat";
import { idSchema } from "./common";
import { shiftSchema } from "./shifts";

/** A durable, numbered change in a team. An event without data means that clients refetch. */
export const teamEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("shifts.changed"), shifts: z.array(shiftSchema) }),
  z.object({ type: z.literal("shifts.invalidated") }),
  /** `timezone` is present if it was set. The shifts that it moved follow in a later event. */
  z.object({ type: z.literal("team.changed"), timezone: z.string().optional() }),
  /** Replaces events that cannot be replayed. Clients reload all of the team's data. */
  z.object({ type: z.literal("team.invalidated") }),
  z.object({ type: z.literal("members.changed") }),
  z.object({ type: z.literal("member.renamed"), userId: idSchema, displayName: z.string() }),
  z.object({ type: z.literal("swaps.changed") }),
  z.object({ type: z.literal("imports.changed") }),
  z.object({ type: z.literal("timeOff.changed") }),
  ...alertEventSchemas,
  ...chatEventSchemas,
]);
export type TeamEvent = z.infer<typeof teamEventSchema>;
