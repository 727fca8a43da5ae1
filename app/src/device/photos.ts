import { photoLimits } from "@orbit/contract/api/photos";
import { ApiError } from "@orbit/contract/errors";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

export interface PickedPhoto {
  /** Shows it on this device. */
  uri: string;
  mimeType?: string;
  /** Only in a browser. */
  file?: Blob;
}

export type PhotoBytes = Blob | Uint8Array<ArrayBuffer>;

/** Opens the system's picker, which needs no permission. Cancelling gives none. */
export async function pickPhotos(max: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: max > 1,
    selectionLimit: max,
    orderedSelection: true,
  });
  // Older Android pickers ignore the limit.
  return (assets ?? []).slice(0, max).map(({ uri, mimeType }) => ({ uri, mimeType }));
}

/** Always encodes afresh, so HEIC is converted whatever its label says, and no location leaves the phone. */
export async function shrinkPhoto({ uri, mimeType }: PickedPhoto): Promise<PhotoBytes> {
  const side = photoLimits.longSide;
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  const image = await context
    .renderAsync()
    .catch(() => Promise.reject(new ApiError("damagedPhoto")))
    .finally(() => context.release());
  // A JPEG would turn what is transparent black.
  const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.9 }).finally(() => image.release());
  const file = new File(saved.uri);
  return file.bytes().finally(() => file.delete());
}
