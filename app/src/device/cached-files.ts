import { Directory, Paths } from "expo-file-system";

export const exportsFolder = new Directory(Paths.cache, "Exports");

/** The picker's copies are whole originals, with where each was taken. */
const pickedFolder = new Directory(Paths.cache, "ImagePicker");

/** Left alone, these would stay until the phone runs short of space. */
export function removeCachedFiles(): void {
  for (const folder of [exportsFolder, pickedFolder]) if (folder.exists) folder.delete();
}
