import { profileLimits } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { t } from "@/i18n";
import { Menu } from "@/ui/menu";
import type { PhotoTiles } from "./use-photo-tiles";

interface TileMenuProps {
  photos: PhotoTiles;
  index: number;
  keepMinimum: boolean;
  onClose(): void;
}

export function TileMenu({ photos, index, keepMinimum, onClose }: TileMenuProps): ReactNode {
  const { tiles, move } = photos;
  const tile = tiles[index];
  if (!tile) return null;
  const needed = keepMinimum && tiles.length <= profileLimits.minPhotos;
  return (
    <Menu
      open
      onClose={onClose}
      title={t("profiles.photos.numbered", { position: index + 1, total: tiles.length })}
      items={[
        index > 0 && {
          label: t("profiles.photos.makeMain"),
          icon: "star",
          onPress: () => move(index, 0),
        },
        index > 0 && {
          label: t("profiles.photos.earlier"),
          icon: "arrowLeft",
          onPress: () => move(index, index - 1),
        },
        index < tiles.length - 1 && {
          label: t("profiles.photos.later"),
          icon: "arrowRight",
          onPress: () => move(index, index + 1),
        },
        {
          label: t("profiles.photos.replace"),
          icon: "imagePlus",
          onPress: () => photos.replace(tile),
        },
        {
          label: t("profiles.photos.remove"),
          icon: "trash",
          danger: true,
          disabledReason: needed
            ? t("profiles.photos.needed", { min: profileLimits.minPhotos })
            : undefined,
          onPress: () => photos.remove(tile),
        },
      ]}
    />
  );
}
