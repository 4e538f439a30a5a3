import { listBlockingRows } from "@rotapin/core/imports/blocking-rows";
import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import { Button } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatCount } from "@/lib/format";
import { countWrites, formatWriteCount } from "@/lib/imports/format";
import { listPublishCaveats } from "@/lib/imports/publish-caveats";
import { publishImport, useIsSavingReview } from "@/lib/queries/imports";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { setPublishedImport } from "@/lib/state/published-import-store";
import { openSchedule } from "@/navigation/actions";
import { useReview } from "./review-context";

export function PublishButton() {
  const { job, review, openSheet } = useReview();
  const isOnline = useIsOnline();
  const isSaving = useIsSavingReview(job);
  const publish = useMutation({
    mutationFn: (fingerprint: string) => publishImport(job, fingerprint),
    // Set here because a team event can replace the review before the response arrives.
    onSuccess: showSchedule,
  });
  const hasWrites = countWrites(review.counts) > 0;
  const writeCount = formatWriteCount(review.counts);
  const blockingRows = listBlockingRows(job.rows, review.comparisons);
  const [blockingRow] = blockingRows;

  function showSchedule() {
    if (hasWrites)
      setPublishedImport({ id: job.id, teamId: job.teamId, summary: `Published ${writeCount}` });
    openSchedule(job.rows[0]?.date ?? job.firstDate ?? undefined);
  }

  async function confirmPublish() {
    const caveats = listPublishCaveats(job.rows, review);
    const hasRemovals = review.counts.removed > 0;
    const isConfirmed =
      caveats.length === 0 ||
      (await requestConfirmation({
        title: "Publish this schedule?",
        message: caveats.join(" "),
        confirmLabel: hasRemovals ? "Remove and publish" : "Publish anyway",
        cancelLabel: "Keep reviewing",
        isDestructive: hasRemovals,
      }));
    // The fingerprint is that of the review that was confirmed, even if a newer one has loaded.
    if (isConfirmed) publish.mutate(review.fingerprint);
  }

  if (blockingRow) {
    return (
      <Button
        size="large"
        variant="soft"
        icon={Clock}
        label={`Set ${formatCount(blockingRows.length, "end time")} to publish`}
        onPress={() => openSheet({ type: "row", row: blockingRow })}
      />
    );
  }
  return (
    <Button
      size="large"
      icon={Check}
      label={hasWrites ? `Publish ${writeCount}` : "Done, nothing to change"}
      disabled={!isOnline}
      isLoading={isSaving || publish.isPending}
      onPress={confirmPublish}
    />
  );
}
