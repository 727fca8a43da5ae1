import { type PhotoSize, photoSize } from "@orbit/contract/api/photos";

export function photoKey(fileKey: string, size: PhotoSize): string {
  return `${fileKey}-${size}.jpg`;
}

/** Every file of a photo. */
export function photoKeys(fileKey: string): string[] {
  return photoSize.options.map((size) => photoKey(fileKey, size));
}
