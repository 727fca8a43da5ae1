import { photoUrl } from "@orbit/contract/api/photos";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePhoto } from "@/data/use-photo";
import { t } from "@/i18n";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Overlay } from "@/ui/overlay";
import { Photo } from "@/ui/photo";
import { Text } from "@/ui/text";
import { themedStyles, useColors } from "@/ui/theme";
import { layout, radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import type { Entry } from "./entries";
import { useThreadScope } from "./thread-context";

function Blurred({ handle }: { handle: string }): ReactNode {
  const styles = useStyles();
  const source = usePhoto(photoUrl(handle, "avatar"));
  return (
    <View style={[styles.photo, styles.centered]}>
      <Image
        source={source}
        recyclingKey={handle}
        blurRadius={32}
        accessibilityLabel=""
        style={styles.blur}
      />
      <View style={styles.prompt}>
        <Icon name="eye" size={18} color="onPhoto" />
        <Text variant="label" color="onPhoto" strong>
          {t("chat.photos.show")}
        </Text>
      </View>
    </View>
  );
}

export function ChatPhoto({ entry, handle }: { entry: Entry; handle: string }): ReactNode {
  const { userId, name, photosShown, openPhoto, openActions } = useThreadScope();
  const styles = useStyles();
  const mine = entry.senderId === userId;
  const blurred = !mine && !photosShown;
  const theirs = t(blurred ? "chat.photos.showLabel" : "chat.photos.from", { name });
  return (
    <Touchable
      aria-label={mine ? t("chat.photos.yours") : theirs}
      {...{ dataSet: { clipped: true } }}
      onPress={() => openPhoto(entry)}
      onLongPress={() => openActions(entry)}
    >
      {blurred ? (
        <Blurred handle={handle} />
      ) : (
        <Photo
          url={photoUrl(handle, "card")}
          placeholder={<Icon name="image" color="outline" />}
          style={[styles.photo, entry.outgoing && styles.pale]}
        />
      )}
    </Touchable>
  );
}

export function PhotoViewer({ handle, onClose }: { handle: string; onClose(): void }): ReactNode {
  const styles = useStyles();
  const source = usePhoto(photoUrl(handle, "full"));
  const top = useSafeAreaInsets().top + space.sm;
  // The viewer is dark in both schemes. Only an inline colour outranks the page's focus ring.
  const outlineColor = useColors().onPhoto;
  return (
    <Overlay label={t("chat.photo")} onClose={onClose}>
      <View style={styles.whole}>
        <Image
          source={source}
          contentFit="contain"
          accessibilityLabel={t("chat.photo")}
          style={styles.fill}
        />
      </View>
      <IconButton
        icon="x"
        variant="onPhoto"
        label={t("common.close")}
        onPress={onClose}
        style={[styles.close, { top, outlineColor }]}
      />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { width: 216, height: 270, overflow: "hidden", backgroundColor: colors.surface },
  pale: { opacity: 0.6 },
  centered: { alignItems: "center", justifyContent: "center" },
  // A blur fades out at its edges, so they are kept outside the frame.
  blur: { position: "absolute", inset: -space.xxxl },
  prompt: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  whole: { flex: 1, backgroundColor: colors.behindPhoto, pointerEvents: "none" },
  fill: { flex: 1 },
  close: { position: "absolute", end: layout.gutter },
}));
