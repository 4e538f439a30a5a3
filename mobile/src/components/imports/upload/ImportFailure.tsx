import type { ImportJob } from "@rotapin/core/schemas/imports";
import Camera from "lucide-react-native/icons/camera";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ImageOff from "lucide-react-native/icons/image-off";
import Plus from "lucide-react-native/icons/plus";
import { Button, EmptyState } from "@/components/ui";
import type { ImportSource } from "@/hooks/useImportUpload";
import { useRootNavigation } from "@/navigation/stack";

interface ImportFailureProps {
  job: ImportJob;
  onStartImport: (source: ImportSource) => void;
}

export function ImportFailure({ job, onStartImport }: ImportFailureProps) {
  const navigation = useRootNavigation();
  const reason = job.error ?? "Something went wrong.";
  const manualEntryButton = (
    <Button
      variant="outline"
      icon={Plus}
      label="Add manually"
      onPress={() => navigation.replace("ShiftEditor")}
    />
  );

  if (job.fileName) {
    return (
      <EmptyState
        icon={FileSpreadsheet}
        tone="warning"
        title="Couldn't read this file"
        message={reason}
      >
        <Button label="Choose another file" onPress={() => onStartImport("file")} />
        {manualEntryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ImageOff}
      tone="warning"
      title="Couldn't read this photo"
      message={`${reason} A sharp photo of the whole sheet works best.`}
    >
      <Button icon={Camera} label="Retake" onPress={() => onStartImport("camera")} />
      {manualEntryButton}
      <Button
        variant="ghost"
        label="Choose from library"
        onPress={() => onStartImport("library")}
      />
    </EmptyState>
  );
}
