import type { ImportMemory, Term } from "@rotapin/core/schemas/import-memory";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Button, EmptySection, ListGroup, ListRow, Section } from "@/components/ui";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatTermMeaning } from "@/lib/imports/format";
import { getEmptyTermValues, toTermValues } from "@/lib/imports/term-form";
import { useDeleteMemoryEntry, useSaveTerm } from "@/lib/queries/import-memory";
import { TermSheet } from "../TermSheet";

type TermEntry = ImportMemory["terms"][number];

function TermEditor({ entry, onClose }: { entry: TermEntry | undefined; onClose: () => void }) {
  const saveTerm = useSaveTerm();
  const deleteEntry = useDeleteMemoryEntry();
  const forgetEntry = entry && (() => deleteEntry.mutate(entry.id, { onSuccess: onClose }));

  function replaceTerm(term: Term) {
    // A code and a word are separate entries, so changing the kind must delete the old one.
    const hasOtherKind = entry && entry.term.kind !== term.kind;
    saveTerm.mutate(term, { onSuccess: hasOtherKind ? forgetEntry : onClose });
  }

  return (
    <TermSheet
      defaultValues={entry ? toTermValues(entry.term) : getEmptyTermValues()}
      canChangeMeaning
      isSaving={saveTerm.isPending || deleteEntry.isPending}
      onSave={replaceTerm}
      onForget={forgetEntry}
      onClose={onClose}
    />
  );
}

export function TermList({ entries }: { entries: TermEntry[] }) {
  const { uses24HourClock } = useTimeDisplay();
  const [editor, setEditor] = useState<{ entry?: TermEntry } | null>(null);
  return (
    <Section title="Codes and words">
      {entries.length === 0 ? (
        <EmptySection message="When a sheet uses a code like “N” or a word like “close”, you're asked once what it means." />
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.term.text}
              value={formatTermMeaning(entry.term, uses24HourClock)}
              onPress={() => setEditor({ entry })}
            />
          ))}
        </ListGroup>
      )}
      <Button variant="soft" icon={Plus} label="Add a code or word" onPress={() => setEditor({})} />
      {editor && <TermEditor entry={editor.entry} onClose={() => setEditor(null)} />}
    </Section>
  );
}
