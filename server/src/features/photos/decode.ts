import { photoLimits } from "@orbit/contract/api/photos";
import { ApiError } from "@orbit/contract/errors";
import { fileTypeFromBuffer } from "file-type";
import pLimit from "p-limit";
import sharp, { type ResizeOptions, type Sharp } from "sharp";
import type { PhotoFiles } from "./files.ts";

/** Half of Node's four worker threads, which files and password hashing need too. */
const decoding = pLimit(2);
/** Each upload that waits holds its bytes in memory. */
const MAX_WAITING = 32;
const MAX_SECONDS = 30;

const ACCEPTED = new Set(["image/jpeg", "image/png", "image/apng"]);
const field = "body";

// No upload is decoded twice, so the cache would only hold memory.
sharp.cache(false);

/** Goes by the bytes, so that no decoder but those for JPEG and PNG ever meets an upload. */
async function checkFormat(bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0) throw new ApiError("emptyPhoto", { field });
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type?.ext === "heic") throw new ApiError("heicPhoto", { field });
  if (!type) throw new ApiError("unsupportedPhoto", { field });
  if (!ACCEPTED.has(type.mime)) {
    const message = `${field}: Photos must be JPEG or PNG, and this is ${type.ext.toUpperCase()}.`;
    throw new ApiError("unsupportedPhoto", { field, message });
  }
}

function damaged(): never {
  throw new ApiError("damagedPhoto", { field });
}

function open(bytes: Uint8Array): Sharp {
  // Samsung's cameras write JPEGs that raise warnings and decode perfectly well.
  return sharp(bytes, { failOn: "error", limitInputPixels: false, autoOrient: true });
}

async function render(bytes: Uint8Array): Promise<PhotoFiles> {
  const side = photoLimits.longSide;
  // Bare pixels carry no metadata, so neither a place nor a trailing video can survive.
  const { data, info } = await open(bytes)
    .timeout({ seconds: MAX_SECONDS })
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const { width, height, channels } = info;
  const encode = (options: ResizeOptions): Promise<Buffer> =>
    sharp(data, { raw: { width, height, channels } })
      .resize({ ...options, withoutEnlargement: true })
      .jpeg({ quality: 82, progressive: true })
      .toBuffer();
  return {
    full: await encode({ width, height }),
    card: await encode({ width: 600, height: 800, fit: "outside" }),
    avatar: await encode({ width: 192, height: 192, fit: "outside" }),
  };
}

/** An upload as upright sRGB JPEGs in every size, or a refusal that names the cause. */
export async function decodePhoto(bytes: Uint8Array): Promise<PhotoFiles> {
  await checkFormat(bytes);
  const { width, height } = await open(bytes).metadata().catch(damaged);
  if (width * height > photoLimits.pixels) throw new ApiError("tooManyPixels", { field });
  if (decoding.pendingCount >= MAX_WAITING) throw new ApiError("photosBusy");
  return decoding(render, bytes);
}
