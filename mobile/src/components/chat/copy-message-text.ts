import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/lib/state/toast-store";

export async function copyMessageText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast("Message copied", "success");
  else showToast("Couldn't copy this message", "error");
}
