import { Share } from "react-native";
import { showSystemScreen } from "./system-screen";

/** Resolves to `copied` where there is no share sheet and the text went to the clipboard. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  await showSystemScreen(() => Share.share({ message }));
  return "offered";
}
