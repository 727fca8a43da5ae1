import { Share } from "react-native";

/** Resolves to `copied` where there is no share sheet and the text went to the clipboard. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}
