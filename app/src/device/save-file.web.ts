import { MINUTE } from "@orbit/contract/time";
import type { FileToSave } from "./save-file";

export async function saveFile({ name, mediaType, pieces }: FileToSave): Promise<void> {
  const parts: Blob[] = [];
  // A browser may keep blobs on disk, which it cannot do with arrays.
  for await (const piece of pieces) parts.push(new Blob([piece]));
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mediaType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
