import type { LocalFile } from "./local-file";

/** React Native streams a part that has a `uri`. Android also requires its `type`. */
export async function appendFormFile(
  form: FormData,
  fieldName: string,
  file: LocalFile,
): Promise<void> {
  const { uri, name, type } = file;
  // The DOM typings of FormData lack React Native's file part.
  form.append(fieldName, { uri, name, type } as unknown as Blob);
}
