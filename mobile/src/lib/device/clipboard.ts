import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/lib/state/toast-store";

/** Copies `text` and reports the result. `itemName` completes the toast, as in "Link copied". */
export async function copyText(text: string, itemName: string): Promise<void> {
  if (await setStringAsync(text)) showToast(`${itemName} copied`);
  else showToast(`Couldn't copy the ${itemName.toLowerCase()}`, "error");
}
