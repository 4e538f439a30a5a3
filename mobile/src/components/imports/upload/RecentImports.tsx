import { Badge, ListGroup, ListRow, Section } from "@/components/ui";
import { useNow, useToday } from "@/hooks/useNow";
import { joinDetails } from "@/lib/format";
import { formatTimeAgo } from "@/lib/format-time";
import { formatSheetDates } from "@/lib/imports/format";
import { useRecentImports } from "@/lib/queries/imports";
import { useRootNavigation } from "@/navigation/stack";

/** Where a review is resumed and a publish is undone. `onOpen` runs before one is opened. */
export function RecentImports({ onOpen }: { onOpen: () => void }) {
  const navigation = useRootNavigation();
  const now = useNow();
  const today = useToday();
  const { data: jobs = [] } = useRecentImports();
  if (jobs.length === 0) return null;

  function openImport(importId: string) {
    onOpen();
    navigation.navigate("ImportPhoto", { importId });
  }

  return (
    <Section title="Recent imports" detail="Kept for 30 days">
      <ListGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={formatSheetDates(job, today)}
            subtitle={joinDetails(job.fileName ?? "Photo", formatTimeAgo(job.createdAt, now))}
            accessory={
              job.status === "published" ? (
                <Badge tone="success" label="Published" />
              ) : (
                <Badge tone="warning" label="To review" />
              )
            }
            onPress={() => openImport(job.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
