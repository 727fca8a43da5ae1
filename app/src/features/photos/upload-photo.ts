import { type OwnPhoto, photoRoutes } from "@orbit/contract/api/photos";
import { session } from "@/data/session";
import { type PickedPhoto, shrinkPhoto } from "@/device/photos";

export type UploadStage = "waiting" | "preparing" | "sending";

let lastInLine: Promise<unknown> = Promise.resolve();

/** Shrinks and uploads a photo. They are shrunk one at a time, since several at once can exhaust a phone's memory. */
export async function uploadPhoto(
  picked: PickedPhoto,
  onStage?: (stage: UploadStage) => void,
): Promise<OwnPhoto> {
  const { api } = session.getState();
  const shrunk = lastInLine.then(() => {
    onStage?.("preparing");
    return shrinkPhoto(picked);
  });
  lastInLine = shrunk.catch(() => {});
  const file = await shrunk;
  onStage?.("sending");
  return api(photoRoutes.upload, { file });
}
