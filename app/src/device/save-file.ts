import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { exportsFolder } from "./cached-files";

export interface FileToSave {
  name: string;
  mediaType: string;
  pieces: AsyncIterable<Uint8Array<ArrayBuffer>>;
}

/** Writes the file as it arrives, then offers it to the share sheet, which can save it to Files or Drive. */
export async function saveFile({ name, mediaType, pieces }: FileToSave): Promise<void> {
  const file = new File(exportsFolder, name);
  file.create({ overwrite: true, intermediates: true });
  try {
    for await (const piece of pieces) await file.write(piece, { append: true });
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: mediaType });
}
