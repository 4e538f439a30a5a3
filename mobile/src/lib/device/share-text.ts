import { Share } from "react-native";

/** The verbs that tell users what sharing does on this platform. */
export const SHARE_VERBS = { text: "Share", file: "Share" };

export interface SharedText {
  text: string;
  /** What the text is, such as "Schedule". */
  itemName: string;
}

/** Opens the system share sheet. */
export async function shareText({ text, itemName }: SharedText): Promise<void> {
  await Share.share({ message: text }, { dialogTitle: itemName });
}
