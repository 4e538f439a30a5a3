import { getDocumentAsync } from "expo-document-picker";
import type { LocalFile } from "./local-file";

const SCHEDULE_MEDIA_TYPES = [
  "application/pdf",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "image/jpeg",
  "image/png",
  // Systems and mail apps disagree on the type of a CSV file.
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
];

/** Resolves to null if the user cancels. */
export async function pickScheduleFile(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: SCHEDULE_MEDIA_TYPES, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, name: asset.name, type: asset.mimeType || "application/octet-stream" };
}
