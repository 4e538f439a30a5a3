import { MINUTE_MS } from "@rotapin/core/time/intervals";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ScanText from "lucide-react-native/icons/scan-text";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { Button, Card, Icon, IconButton, ListRow, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getImportPhotoPurpose } from "@/hooks/useImportUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow, useToday } from "@/hooks/useNow";
import { recoverPendingPhoto } from "@/lib/device/photo-picker";
import { formatSheetDates } from "@/lib/imports/format";
import { useRecentImports } from "@/lib/queries/imports";
import { setPublishedImport, usePublishedImportStore } from "@/lib/state/published-import-store";
import { navigateWhenReady } from "@/navigation/actions";
import { NameLinkPrompt } from "./NameLinkPrompt";

const UNDO_PROMPT_DURATION_MS = 10 * MINUTE_MS;

const openImport = (importId: string) => navigateWhenReady("ImportPhoto", { importId });

function UndoPrompt() {
  const team = useCurrentTeam();
  const now = useNow();
  const publishedImport = usePublishedImportStore((state) => state.publishedImport);
  if (publishedImport?.teamId !== team.id) return null;
  if (now.getTime() - publishedImport.publishedAtMs > UNDO_PROMPT_DURATION_MS) return null;
  return (
    <Card tone="success" className="flex-row items-center gap-2.5 py-0 pr-0">
      <Icon icon={CircleCheck} color="success" size={18} />
      <Text role="status" variant="strong" color="success" className="flex-1 py-2">
        {publishedImport.summary}
      </Text>
      <Button
        variant="ghost"
        label="Undo"
        onPress={() => openImport(publishedImport.id)}
        className="-mr-3"
      />
      <IconButton icon={X} label="Dismiss" onPress={() => setPublishedImport(null)} />
    </Card>
  );
}

function ResumePrompt() {
  const user = useCurrentUser();
  const today = useToday();
  // An older unfinished import was replaced by a retake; the import screen still lists it.
  const latest = useRecentImports().data?.find(({ uploaderId }) => uploaderId === user.id);
  const publishedId = usePublishedImportStore((state) => state.publishedImport?.id);
  if (!latest || latest.status === "published" || latest.id === publishedId) return null;
  return (
    <Card className="p-0">
      <ListRow
        icon={ScanText}
        title="Finish your import"
        subtitle={`${formatSheetDates(latest, today)} · Not published`}
        onPress={() => openImport(latest.id)}
      />
    </Card>
  );
}

/** What an admin still has to do about imports, shown above the schedule. */
export function ImportPrompts() {
  const teamId = useCurrentTeam().id;
  const isOnline = useIsOnline();

  useEffect(() => {
    void recoverPendingPhoto(getImportPhotoPurpose(teamId)).then((recoveredPhoto) => {
      if (recoveredPhoto) navigateWhenReady("ImportPhoto", { recoveredPhoto });
    });
  }, [teamId]);

  if (!isOnline) return null;
  return (
    <>
      <UndoPrompt />
      <ResumePrompt />
      <NameLinkPrompt />
    </>
  );
}
