import { useEffect, useEffectEvent } from "react";
import { ImportJobView } from "@/components/imports/ImportJobView";
import { ImportLayout } from "@/components/imports/ImportLayout";
import { ImportProgress } from "@/components/imports/upload/ImportProgress";
import { SourceChooser } from "@/components/imports/upload/SourceChooser";
import { useImportUpload } from "@/hooks/useImportUpload";
import type { RootScreenProps } from "@/navigation/types";

/** Every step of an import: choosing a source, uploading, reading, review and undo. */
export function ImportScreen({ navigation, route }: RootScreenProps<"ImportPhoto">) {
  const { importId, messageId, recoveredPhoto } = route.params ?? {};
  const upload = useImportUpload((id) => navigation.replaceParams({ importId: id }));

  const sendInput = useEffectEvent(upload.sendInput);
  useEffect(() => {
    if (messageId) sendInput({ messageId });
    else if (recoveredPhoto) sendInput({ file: recoveredPhoto });
  }, [messageId, recoveredPhoto]);

  if (upload.isUploading) {
    return (
      <ImportLayout>
        <ImportProgress uploadFraction={upload.progress} />
      </ImportLayout>
    );
  }
  if (importId && !upload.error && !upload.isCameraDenied) {
    return <ImportJobView key={importId} importId={importId} onStartImport={upload.startImport} />;
  }
  return (
    <ImportLayout>
      <SourceChooser upload={upload} />
    </ImportLayout>
  );
}
