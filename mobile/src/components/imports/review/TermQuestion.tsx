import type { UnknownTerm } from "@rotapin/core/schemas/imports";
import { Button } from "@/components/ui";
import { formatCount } from "@/lib/format";
import { QuestionCard } from "../QuestionCard";
import { CellCrop } from "./CellCrop";
import { useReview } from "./review-context";

export function TermQuestion({ term }: { term: UnknownTerm }) {
  const { applyEdit, openSheet } = useReview();
  const { kind, text, cellCount, example } = term;
  return (
    <QuestionCard
      leading={<CellCrop source={example} />}
      title={kind === "code" ? `What is “${text}”?` : `When is “${text}”?`}
      detail={`In ${formatCount(cellCount, "cell")} of this sheet`}
      className="mb-2"
    >
      <Button
        variant="soft"
        label={kind === "code" ? "Set times" : "Set time"}
        onPress={() => openSheet({ type: "term", term })}
        className="flex-1"
      />
      {kind === "code" && (
        <Button
          variant="outline"
          label="Not a shift"
          onPress={() => applyEdit({ type: "defineTerm", term: { kind, text, times: null } })}
          className="flex-1"
        />
      )}
    </QuestionCard>
  );
}
