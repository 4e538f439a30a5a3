import { MAX_UPLOAD_BYTES } from "@rotapin/core/limits";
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

type FilePickResult = { status: "picked"; file: LocalFile } | { status: "cancelled" | "tooLarge" };

export async function pickScheduleFile(): Promise<FilePickResult> {
  const { assets } = await getDocumentAsync({ type: SCHEDULE_MEDIA_TYPES, base64: false });
  if (!assets?.[0]) return { status: "cancelled" };
  const { uri, name, mimeType, size = 0 } = assets[0];
  // The server closes the connection on an oversized upload, which looks like being offline.
  if (size > MAX_UPLOAD_BYTES) return { status: "tooLarge" };
  return { status: "picked", file: { uri, name, type: mimeType || "application/octet-stream" } };
}
