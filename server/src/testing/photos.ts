import { type OwnPhoto, photoRoutes } from "@orbit/contract/api/photos";
import type { Client } from "@orbit/contract/client";
import sharp from "sharp";
import { decodePhoto } from "#features/photos/decode";
import type { PhotoFiles } from "#features/photos/files";

export async function sampleJpeg(): Promise<Buffer<ArrayBuffer>> {
  const create = { width: 24, height: 32, channels: 3, background: "teal" } as const;
  return Buffer.from(await sharp({ create }).jpeg().toBuffer());
}

let decoded: Promise<PhotoFiles> | undefined;

/** Decoded once, so that a test's members cost no image work. */
export function decodedSample(): Promise<PhotoFiles> {
  decoded ??= sampleJpeg().then(decodePhoto);
  return decoded;
}

export async function uploadSample({ call }: { call: Client }): Promise<OwnPhoto> {
  return call(photoRoutes.upload, { file: await sampleJpeg() });
}
