import { type OwnPhoto, photoRoutes } from "@orbit/contract/api/photos";
import { profileLimits } from "@orbit/contract/api/profiles";
import { ApiError } from "@orbit/contract/errors";
import { useRef, useState } from "react";
import { isTransient } from "@/data/api";
import { describeError } from "@/data/describe-error";
import { useSession } from "@/data/use-session";
import { haptic } from "@/device/haptics";
import { type PickedPhoto, pickPhotos } from "@/device/photos";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { moved, type Tile, type TileState } from "./tiles";
import { uploadPhoto } from "./upload-photo";

export interface PhotoTiles {
  tiles: Tile[];
  /** Why they cannot be saved as they are. */
  problem: string | undefined;
  add(): Promise<void>;
  replace(tile: Tile): Promise<void>;
  retry(tile: Tile): void;
  remove(tile: Tile): void;
  move(from: number, to: number): void;
  /** Marks the tile that a refused save names, and says whether it named one. */
  showRefusal(error: unknown): boolean;
}

function problemWith(tiles: Tile[]): string | undefined {
  if (tiles.length < profileLimits.minPhotos) return t("errors.tooFewPhotos");
  if (tiles.some((tile) => tile.state === "failed")) return t("profiles.photos.someFailed");
  return tiles.every((tile) => tile.state === "ready")
    ? undefined
    : t("profiles.photos.stillUploading");
}

export function usePhotoTiles(saved: readonly OwnPhoto[]): PhotoTiles {
  const { api } = useSession();
  const [tiles, setTiles] = useState(() =>
    saved.map((photo): Tile => ({ key: photo.handle, state: "ready", photo })),
  );
  const picks = useRef(0);

  function setState({ key, picked }: Tile, state: TileState): void {
    setTiles((all) => all.map((tile) => (tile.key === key ? { key, picked, ...state } : tile)));
  }

  function upload(tile: Tile): void {
    if (!tile.picked) return;
    setState(tile, { state: "waiting" });
    uploadPhoto(tile.picked, (state) => setState(tile, { state })).then(
      (photo) => setState(tile, { state: "ready", photo }),
      (error: unknown) =>
        setState(tile, {
          state: "failed",
          reason: describeError(error),
          canRetry: isTransient(error),
        }),
    );
  }

  async function pick(max: number): Promise<Tile[]> {
    const chosen = await pickPhotos(max).catch((error: unknown): PickedPhoto[] => {
      toast.error(describeError(error));
      return [];
    });
    return chosen.map((picked) => ({ key: `picked-${picks.current++}`, picked, state: "waiting" }));
  }

  /** A photo of the saved profile goes with the next save. Whatever this misses, the server purges. */
  function discard(tile: Tile): void {
    if (tile.state !== "ready" || !tile.picked) return;
    api(photoRoutes.remove, { params: { handle: tile.photo.handle } }).catch(() => {});
  }

  return {
    tiles,
    problem: problemWith(tiles),
    async add(): Promise<void> {
      const added = await pick(profileLimits.maxPhotos - tiles.length);
      setTiles((all) => [...all, ...added].slice(0, profileLimits.maxPhotos));
      added.forEach(upload);
    },
    async replace(old): Promise<void> {
      const [added] = await pick(1);
      if (!added) return;
      setTiles((all) => all.map((tile) => (tile.key === old.key ? added : tile)));
      upload(added);
      discard(old);
    },
    retry: upload,
    remove(old): void {
      setTiles((all) => all.filter((tile) => tile.key !== old.key));
      discard(old);
    },
    move(from, to): void {
      haptic();
      setTiles((all) => moved(all, from, to));
    },
    showRefusal(error): boolean {
      if (!(error instanceof ApiError) || error.code !== "unknownPhoto") return false;
      const tile = tiles[Number(error.field?.split(".")[1])];
      if (tile)
        setState(tile, {
          state: "failed",
          reason: describeError(error),
          canRetry: Boolean(tile.picked),
        });
      return tile !== undefined;
    },
  };
}
