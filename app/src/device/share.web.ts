import { setStringAsync } from "expo-clipboard";

export async function shareText(text: string): Promise<"offered" | "copied"> {
  try {
    await navigator.share({ text });
    return "offered";
  } catch (error) {
    if ((error as Error).name === "AbortError") return "offered";
    // Most desktop browsers have no share sheet.
    if (!(await setStringAsync(text))) throw error;
    return "copied";
  }
}
