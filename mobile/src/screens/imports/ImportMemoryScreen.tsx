import { NameList } from "@/components/imports/memory/NameList";
import { TermList } from "@/components/imports/memory/TermList";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { QueryState, Screen, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useImportMemory } from "@/lib/queries/import-memory";

export function ImportMemoryScreen() {
  const team = useCurrentTeam();
  const query = useImportMemory();
  return (
    <Screen title="Names and codes" subtitle={team.name}>
      <QueryState query={query}>
        {(memory) => (
          <>
            <OfflineBanner query={query} />
            <Text color="muted" className="px-0.5">
              What Rotapin remembers about your sheets, so that the next import asks nothing twice.
            </Text>
            <NameList memory={memory} />
            <TermList entries={memory.terms} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
