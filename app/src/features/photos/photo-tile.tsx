import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Photo } from "@/ui/photo";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import type { Tile } from "./tiles";

interface PhotoTileProps {
  tile: Tile;
  /** From 1. */
  position: number;
  onPress(): void;
  onRetry(): void;
}

const progress = { waiting: 0.1, preparing: 0.35, sending: 0.75 };

export function PhotoTile({ tile, position, onPress, onRetry }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  // A file that was refused may be too large to draw, or no picture at all.
  const drawable = tile.state === "sending" || (tile.state === "failed" && tile.canRetry);
  const url = tile.state === "ready" ? tile.photo.url : drawable ? tile.picked?.uri : undefined;
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={t("profiles.photos.edit", { position })}
        onPress={onPress}
        style={styles.tile}
      >
        <Photo url={url} style={StyleSheet.absoluteFill} />
        {tile.state !== "ready" && <View style={[StyleSheet.absoluteFill, styles.veil]} />}
        <View style={[styles.mark, styles.corner]}>
          <Icon name="pencil" size={14} color="onPhoto" />
        </View>
      </Touchable>
      {position === 1 && tile.state === "ready" && (
        <View style={[styles.mark, styles.main]}>
          <Text variant="caption" color="onPhoto" strong>
            {t("profiles.photos.main")}
          </Text>
        </View>
      )}
      {tile.state !== "ready" && (
        <View style={[StyleSheet.absoluteFill, styles.status]}>
          {tile.state !== "failed" ? (
            <>
              <Text variant="caption" color="onPhoto" strong centered>
                {t(`profiles.photos.stage.${tile.state}`)}
              </Text>
              <ProgressBar
                label={t("profiles.photos.progress", { position })}
                value={progress[tile.state]}
              />
            </>
          ) : (
            <IconButton
              variant="primary"
              icon={tile.canRetry ? "rotateCw" : "imagePlus"}
              label={t(tile.canRetry ? "profiles.photos.retry" : "profiles.photos.replaceAt", {
                position,
              })}
              onPress={onRetry}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  tile: { flex: 1, borderRadius: radius.field, overflow: "hidden" },
  veil: { backgroundColor: colors.scrim },
  mark: { position: "absolute", borderRadius: radius.pill, backgroundColor: colors.scrim },
  corner: { top: space.xs, end: space.xs, padding: space.sm },
  main: {
    bottom: space.sm,
    start: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    pointerEvents: "none",
  },
  status: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.md,
    pointerEvents: "box-none",
  },
}));
