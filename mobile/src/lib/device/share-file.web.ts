import type { SharedFile } from "./share-file";

// Safari reads an object URL only after the user confirms the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string) {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}

/** Downloads `text` as a UTF-8 file. */
export async function shareTextFile(text: string, { fileName, mimeType }: SharedFile) {
  downloadBlob(new Blob([text], { type: mimeType }), fileName);
}

/** Downloads the content of a `data:` or `blob:` URI. */
export async function shareLocalFile(uri: string, { fileName }: SharedFile) {
  const response = await fetch(uri);
  downloadBlob(await response.blob(), fileName);
}
