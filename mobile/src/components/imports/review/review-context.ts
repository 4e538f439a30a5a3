import type {
  Comparison,
  ImportJob,
  ImportRow,
  Review,
  UnknownTerm,
} from "@rotapin/core/schemas/imports";
import { createContext, useContext } from "react";
import { useReviewEdit } from "@/lib/queries/imports";

/** A row, an unread cell or a new row, as the editor starts from it. */
export type EditableRow = Pick<ImportRow, "id" | "rawName" | "matchedUserId"> &
  Partial<Omit<ImportRow, "date">> & { date: string | null };

export type ReviewSheet =
  | { type: "row"; row: EditableRow }
  | { type: "comparison"; row: ImportRow; comparison: Comparison }
  | { type: "term"; term: UnknownTerm }
  | { type: "names" | "dates" };

interface ReviewContextValue {
  job: ImportJob;
  review: Review;
  /** Sheets live outside the list, whose items are recycled. */
  openSheet: (sheet: ReviewSheet) => void;
}

export const ReviewContext = createContext<ReviewContextValue | null>(null);

export function useReview() {
  const context = useContext(ReviewContext);
  if (!context) throw new Error("useReview was called outside ReviewContext");
  const { mutate, isPending } = useReviewEdit(context.job);
  return { ...context, applyEdit: mutate, isSaving: isPending };
}
