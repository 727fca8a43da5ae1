import { type ComponentRef, type ReactNode, useRef, useState } from "react";
import { Platform, ScrollView, useWindowDimensions, View, type ViewStyle } from "react-native";
import { direction, t } from "@/i18n";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { useReducedMotion } from "@/ui/phone-parts";
import { Photo } from "@/ui/photo";
import { themedStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

interface PhotoCarouselProps {
  photos: readonly { url: string }[];
  firstName: string;
}

/** A portrait frame that always leaves the name beneath it in view. */
export function useCarouselFrame(): ViewStyle {
  const tallest = Math.max(300, useWindowDimensions().height * 0.62);
  return {
    width: "100%",
    maxWidth: tallest * 1.1,
    aspectRatio: 4 / 5,
    maxHeight: tallest,
    alignSelf: "center",
  };
}

/** A right-to-left page scrolls into negative offsets. */
const FORWARD = direction === "rtl" && Platform.OS === "web" ? -1 : 1;

export function PhotoCarousel({ photos, firstName }: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const frame = useCarouselFrame();
  const animated = !useReducedMotion();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(0);
  const total = photos.length;

  function turn(by: number): void {
    const index = (shown + by + total) % total;
    scroller.current?.scrollTo({ x: FORWARD * index * size.width, animated });
  }

  return (
    <View
      style={[styles.frame, frame]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {total === 0 && <Icon name="userRound" size={96} color="outline" />}
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        role="group"
        aria-label={t("profiles.photos.of", { name: firstName })}
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(Math.abs(nativeEvent.contentOffset.x) / (size.width || 1)))
        }
        style={styles.scroller}
      >
        {photos.map(({ url }, index) => (
          <Photo
            key={url}
            // Only the next one is fetched ahead, since most visits end at the first.
            url={index <= shown + 1 ? url : undefined}
            label={t("profiles.photos.numbered", { position: index + 1, total })}
            style={size}
          />
        ))}
      </ScrollView>
      {total > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevronLeft"
            variant="onPhoto"
            label={t("profiles.photos.previous")}
            onPress={() => turn(-1)}
          />
          <View aria-hidden style={styles.dots}>
            {photos.map(({ url }, index) => (
              <View key={url} style={[styles.dot, index === shown && styles.shownDot]} />
            ))}
          </View>
          <IconButton
            icon="chevronRight"
            variant="onPhoto"
            label={t("profiles.photos.next")}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.photo,
    backgroundColor: colors.surface,
  },
  scroller: { position: "absolute", width: "100%", height: "100%" },
  controls: {
    position: "absolute",
    bottom: space.md,
    start: space.md,
    end: space.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  dots: {
    flexDirection: "row",
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.onPhoto,
    opacity: 0.5,
  },
  shownDot: { width: 16, opacity: 1 },
}));
