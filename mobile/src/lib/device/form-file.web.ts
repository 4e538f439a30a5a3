import type { LocalFile } from "./local-file";

export async function appendFormFile(
  form: FormData,
  fieldName: string,
  file: LocalFile,
): Promise<void> {
  const response = await fetch(file.uri);
  form.append(fieldName, await response.blob(), file.name);
}
