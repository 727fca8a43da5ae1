import type { OwnPhoto } from "@orbit/contract/api/photos";
import type { PickedPhoto } from "@/device/photos";
import type { UploadStage } from "./upload-photo";

/** One photo in the editor. `picked` is there when it was chosen during this visit. */
export type Tile = { key: string; picked?: PickedPhoto } & TileState;

export type TileState =
  | { state: UploadStage }
  | { state: "ready"; photo: OwnPhoto }
  | { state: "failed"; reason: string; canRetry: boolean };

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

export function readyPhotos(tiles: readonly Tile[]): OwnPhoto[] {
  return tiles.flatMap((tile) => (tile.state === "ready" ? tile.photo : []));
}
