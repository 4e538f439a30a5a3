import * as z from "zod";
import { localDateSchema, localTimeSchema } from "./common";

/** A rectangle on an upright page image, in fractions (0 to 1) of its width and height. */
export const pageRegionSchema = z.object({
  pageIndex: z.int(),
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type PageRegion = z.infer<typeof pageRegionSchema>;

/** Why the reader gave a row low confidence, and what else the row may be. */
export const uncertaintySchema = z.object({
  reason: z.enum([
    "ambiguousMeridiem",
    "unclearTime",
    "missingEnd",
    "unusualDuration",
    "unclearCode",
    "unclearName",
    "unclearDate",
    "struckOut",
    "totalMismatch",
  ]),
  /** Other likely readings, most likely first. The row's own reading is not repeated. */
  alternatives: z.array(
    z.object({ date: localDateSchema, start: localTimeSchema, end: localTimeSchema.nullable() }),
  ),
});
export type Uncertainty = z.infer<typeof uncertaintySchema>;
