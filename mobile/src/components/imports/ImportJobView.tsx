import type { Shift } from "@rotapin/core/schemas/shifts";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { QueryState } from "@/components/ui";
import type { ImportSource } from "@/hooks/useImportUpload";
import { isBeingRead, isImportUnavailable, undoImport, useImport } from "@/lib/queries/imports";
import { setPublishedImport } from "@/lib/state/published-import-store";
import { selectTeam } from "@/lib/state/team-store";
import { showToast } from "@/lib/state/toast-store";
import { ImportLayout } from "./ImportLayout";
import { PublishedImport } from "./PublishedImport";
import { ImportReview } from "./review/ImportReview";
import { SkippedShiftsSheet } from "./SkippedShiftsSheet";
import { ImportFailure } from "./upload/ImportFailure";
import { ImportProgress } from "./upload/ImportProgress";

interface ImportJobViewProps {
  importId: string;
  onStartImport: (source: ImportSource) => void;
}

/** Shows an uploaded import according to its status. */
export function ImportJobView({ importId, onStartImport }: ImportJobViewProps) {
  const { data, error, refetch } = useImport(importId);
  const job = isImportUnavailable(error) ? undefined : data;
  const [skippedShifts, setSkippedShifts] = useState<Shift[]>([]);
  const undo = useMutation({
    mutationFn: undoImport,
    onSuccess: (result) => {
      setPublishedImport(null);
      setSkippedShifts(result.skippedShifts);
      if (result.skippedShifts.length === 0) showToast("Publish undone");
    },
  });

  const teamId = job?.teamId;
  useEffect(() => {
    if (teamId) selectTeam(teamId);
  }, [teamId]);

  if (job?.review) {
    return (
      <>
        <ImportReview job={job} review={job.review} onStartImport={onStartImport} />
        <SkippedShiftsSheet shifts={skippedShifts} onClose={() => setSkippedShifts([])} />
      </>
    );
  }
  return (
    <ImportLayout>
      <OfflineBanner />
      <QueryState query={{ data: job, error, refetch }}>
        {(job) => {
          if (isBeingRead(job)) return <ImportProgress />;
          if (job.status === "failed")
            return <ImportFailure job={job} onStartImport={onStartImport} />;
          return (
            <PublishedImport job={job} isUndoing={undo.isPending} onUndo={() => undo.mutate(job)} />
          );
        }}
      </QueryState>
    </ImportLayout>
  );
}
