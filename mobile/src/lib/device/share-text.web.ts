import { copyText } from "./clipboard";
import type { SharedText } from "./share-text";

export const SHARE_VERBS = { text: "Copy", file: "Download" };

export function shareText({ text, itemName }: SharedText): Promise<void> {
  return copyText(text, itemName);
}
