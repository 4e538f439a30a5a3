import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SharedFile {
  /** The name that the recipient sees, with its extension. It must not contain a path separator. */
  fileName: string;
  mimeType: string;
}

/** Opens the system share sheet with `text` as a UTF-8 file. */
export async function shareTextFile(text: string, { fileName, mimeType }: SharedFile) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Opens the system share sheet with the local file at `uri`, a `file:` URI or an absolute path. */
export async function shareLocalFile(uri: string, { fileName, mimeType }: SharedFile) {
  const source = new File(uri.startsWith("/") ? `file://${uri}` : uri);
  const file = new File(Paths.cache, fileName);
  await source.copy(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType });
}
