import { getEmptyTermValues } from "@/lib/imports/term-form";
import { TermSheet } from "../TermSheet";
import { ComparisonMenu } from "./ComparisonMenu";
import { MoveDatesSheet } from "./MoveDatesSheet";
import { NamesSheet } from "./NamesSheet";
import { useReview, type ReviewSheet } from "./review-context";
import { RowSheet } from "./RowSheet";

export function ReviewSheets({
  sheet,
  onClose,
}: {
  sheet: ReviewSheet | null;
  onClose: () => void;
}) {
  const { applyEdit, isSaving } = useReview();
  return (
    <>
      {sheet?.type === "row" && <RowSheet row={sheet.row} onClose={onClose} />}
      {sheet?.type === "names" && <NamesSheet onClose={onClose} />}
      {sheet?.type === "dates" && <MoveDatesSheet onClose={onClose} />}
      {sheet?.type === "term" && (
        <TermSheet
          defaultValues={getEmptyTermValues(sheet.term.kind, sheet.term.text)}
          isSaving={isSaving}
          onSave={(term) => applyEdit({ type: "defineTerm", term }, { onSuccess: onClose })}
          onClose={onClose}
        />
      )}
      <ComparisonMenu target={sheet?.type === "comparison" ? sheet : null} onClose={onClose} />
    </>
  );
}
