import { getNameKey } from "@rotapin/core/names/normalize";
import type { ImportMemory } from "@rotapin/core/schemas/import-memory";
import X from "lucide-react-native/icons/x";
import { EmptySection, IconButton, ListGroup, ListRow, Section } from "@/components/ui";
import { formatCount } from "@/lib/format";
import { useDeleteMemoryEntry, useSaveNameAlias } from "@/lib/queries/import-memory";
import { MemberPicker } from "../MemberPicker";

/** Printed names whose shifts wait for a member, followed by the other remembered names. */
export function NameList({ memory: { aliases, unlinkedNames } }: { memory: ImportMemory }) {
  const saveAlias = useSaveNameAlias();
  const deleteEntry = useDeleteMemoryEntry();
  const unlinkedKeys = new Set(unlinkedNames.map(({ printedName }) => getNameKey(printedName)));
  const otherAliases = aliases.filter(
    ({ printedName, memberId }) => memberId || !unlinkedKeys.has(getNameKey(printedName)),
  );

  const renderPicker = (printedName: string, memberId?: string | null) => (
    <MemberPicker
      printedName={printedName}
      memberId={memberId}
      onChange={(chosenId) => saveAlias.mutate({ printedName, memberId: chosenId })}
    />
  );

  return (
    <>
      {unlinkedNames.length > 0 && (
        <Section title="Not linked yet" detail="Linking gives them the shifts">
          <ListGroup>
            {unlinkedNames.map(({ printedName, shiftCount }) => (
              <ListRow
                key={printedName}
                title={printedName}
                subtitle={formatCount(shiftCount, "upcoming shift")}
                accessory={renderPicker(printedName)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="Names">
        {otherAliases.length === 0 ? (
          <EmptySection message="Names that you match during an import appear here." />
        ) : (
          <ListGroup>
            {otherAliases.map(({ id, printedName, memberId }) => (
              <ListRow
                key={id}
                title={printedName}
                className="pr-0"
                accessory={renderPicker(printedName, memberId)}
                trailing={
                  <IconButton
                    icon={X}
                    label={`Forget ${printedName}`}
                    onPress={() => deleteEntry.mutate(id)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </Section>
    </>
  );
}
