import { MAX_UPLOAD_BYTES } from "@rotapin/core/limits";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { getErrorMessage } from "@/lib/api/errors";
import { pickScheduleFile } from "@/lib/device/file-picker";
import type { LocalFile } from "@/lib/device/local-file";
import { pickPhoto, type PhotoSource } from "@/lib/device/photo-picker";
import { importMessagePhoto, uploadImport } from "@/lib/queries/imports";
import { showToast } from "@/lib/state/toast-store";
import { useCurrentTeam } from "./useCurrentTeam";

export type ImportSource = PhotoSource | "file";

type ImportInput = { file: LocalFile } | { messageId: string };

export const getImportPhotoPurpose = (teamId: string) => `import:${teamId}`;

async function pickDocument(): Promise<LocalFile | null> {
  const result = await pickScheduleFile();
  if (result.status === "tooLarge") {
    showToast(`Choose a file of ${MAX_UPLOAD_BYTES / 1024 / 1024} MB or less`, "error");
  }
  return result.status === "picked" ? result.file : null;
}

/** Picks a schedule and sends it to the server. `onCreated` receives the new import's id. */
export function useImportUpload(onCreated: (importId: string) => void) {
  const teamId = useCurrentTeam().id;
  const [progress, setProgress] = useState(0);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (input: ImportInput) =>
      "file" in input
        ? uploadImport(teamId, input.file, setProgress)
        : importMessagePhoto(input.messageId),
    meta: { isErrorShownInline: true },
  });

  function sendInput(input: ImportInput) {
    setProgress(0);
    setIsCameraDenied(false);
    mutate(input, { onSuccess: ({ id }) => onCreated(id) });
  }

  async function pickFile(source: ImportSource): Promise<LocalFile | null> {
    if (source === "file") return pickDocument();
    const result = await pickPhoto(source, getImportPhotoPurpose(teamId));
    if (result.status === "cameraDenied") setIsCameraDenied(true);
    if (result.status === "failed") showToast("Couldn't open that photo. Try another.", "error");
    return result.status === "picked" ? result.photo : null;
  }

  function clearErrors() {
    reset();
    setIsCameraDenied(false);
  }

  function startImport(source: ImportSource) {
    pickFile(source).then(
      (file) => file && sendInput({ file }),
      (pickError: unknown) => showToast(getErrorMessage(pickError), "error"),
    );
  }

  return {
    isUploading: isPending,
    progress,
    error,
    isCameraDenied,
    startImport,
    sendInput,
    clearErrors,
    retryUpload: () => variables && sendInput(variables),
  };
}

export type ImportUpload = ReturnType<typeof useImportUpload>;
