import { photoLimits } from "@orbit/contract/api/photos";
import { ApiError } from "@orbit/contract/errors";
import { t } from "@/i18n";
import { chooseFiles } from "./choose-files.web";
import type { PhotoBytes, PickedPhoto } from "./photos";
import { toast } from "./toast";

export async function pickPhotos(max: number): Promise<PickedPhoto[]> {
  // Naming these two makes Safari convert HEIC as it is picked.
  const files = await chooseFiles({ accept: "image/jpeg,image/png", multiple: max > 1 });
  if (files.length > max) toast.error(t("profiles.photos.roomFor", { count: max }));
  return files.slice(0, max).map((file) => ({ uri: URL.createObjectURL(file), file }));
}

/** Reads the header only: a browser decodes an image when it is drawn. */
function load(uri: string): Promise<HTMLImageElement | undefined> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = (): void => resolve(image);
    image.onerror = (): void => resolve(undefined);
    image.src = uri;
  });
}

export async function shrinkPhoto({ uri, file = new Blob() }: PickedPhoto): Promise<PhotoBytes> {
  if (file.size > photoLimits.bytes) throw new ApiError("photoTooLarge");
  const image = await load(uri);
  // The server reads some files that a browser cannot, and says what is wrong with the rest.
  if (!image) return file;
  const { naturalWidth: width, naturalHeight: height } = image;
  if (width * height > photoLimits.pixels) throw new ApiError("tooManyPixels");

  const scale = Math.min(1, photoLimits.longSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(width), scaled(height));
  const pen = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
}
