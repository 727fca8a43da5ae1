import { profileLimits } from "@orbit/contract/api/profiles";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { FieldError } from "@/ui/field-error";
import { Icon } from "@/ui/icon";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { PhotoTile } from "./photo-tile";
import { SlidingTile } from "./sliding-tile";
import { slotsIn } from "./slots";
import { TileMenu } from "./tile-menu";
import { moved } from "./tiles";
import type { PhotoTiles } from "./use-photo-tiles";

interface PhotoEditorProps {
  photos: PhotoTiles;
  /** Refuses a removal that would leave too few. */
  keepMinimum?: boolean;
}

interface Drag {
  from: number;
  to: number;
}

const everySlot = Array.from({ length: profileLimits.maxPhotos }, (_, slot) => slot);

export function PhotoEditor({ photos, keepMinimum = false }: PhotoEditorProps): ReactNode {
  const { tiles } = photos;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [menuAt, setMenuAt] = useState<number>();
  const [drag, setDrag] = useState<Drag>();
  // A drop can come before the last move has been rendered.
  const latest = useRef(drag);
  const slots = slotsIn(width);
  const order = drag ? moved(tiles, drag.from, drag.to) : tiles;

  function dragOver(from: number, to: number): void {
    if (latest.current?.to === to) return;
    latest.current = { from, to };
    setDrag(latest.current);
  }

  function drop(): void {
    if (latest.current) photos.move(latest.current.from, latest.current.to);
    latest.current = undefined;
    setDrag(undefined);
  }

  return (
    <Column>
      <View
        style={{ height: slots.height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {tiles.map((tile, index) => (
          <SlidingTile
            key={`${tile.key}-${width}`}
            slots={slots}
            slot={drag?.from === index ? index : order.indexOf(tile)}
            lifted={drag?.from === index}
            onDrag={(point) => dragOver(index, slots.nearest(point, tiles.length))}
            onDrop={drop}
          >
            <PhotoTile
              tile={tile}
              position={index + 1}
              onPress={() => setMenuAt(index)}
              onRetry={() =>
                tile.state === "failed" && tile.canRetry ? photos.retry(tile) : photos.replace(tile)
              }
            />
          </SlidingTile>
        ))}
        {everySlot.slice(tiles.length).map((slot) => {
          const { x, y } = slots.at(slot);
          const next = slot === tiles.length;
          return (
            <Touchable
              key={slot}
              {...(next
                ? { "aria-label": t("profiles.photos.add") }
                : { "aria-hidden": true, tabIndex: -1 })}
              onPress={photos.add}
              style={[
                styles.empty,
                next && styles.next,
                slots.size,
                { transform: [{ translateX: x }, { translateY: y }] },
              ]}
            >
              <Icon
                name={next ? "imagePlus" : "plus"}
                size={24}
                color={next ? "accent" : "outline"}
              />
            </Touchable>
          );
        })}
      </View>
      {tiles.map(
        (tile, index) =>
          tile.state === "failed" && (
            <FieldError
              key={tile.key}
              error={t("profiles.photos.failed", { position: index + 1, reason: tile.reason })}
            />
          ),
      )}
      {tiles.length > 1 && (
        <Text variant="label" color="textMuted">
          {t("profiles.photos.hint")}
        </Text>
      )}
      {menuAt !== undefined && (
        <TileMenu
          photos={photos}
          index={menuAt}
          keepMinimum={keepMinimum}
          onClose={() => setMenuAt(undefined)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: {
    position: "absolute",
    top: 0,
    start: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
