import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useOnline } from "@/data/use-online";
import { usePhoto } from "@/data/use-photo";
import { Icon } from "./icon";
import { useReducedMotion } from "./phone-parts";
import { themedStyles } from "./theme";
import { motion, radius } from "./tokens";

interface PhotoProps {
  /** A path from the server, or the address of a file that was just picked. */
  url: string | null | undefined;
  /** Leave it out when the text beside the photo already says who it is. */
  label?: string;
  /** Give it a size, and a radius if it needs one. */
  style?: StyleProp<ViewStyle>;
  /** Shown until the photo is, or when there is none. */
  placeholder?: ReactNode;
}

export function Photo({ url, label, style, placeholder }: PhotoProps): ReactNode {
  const styles = useStyles();
  const source = usePhoto(url);
  const still = useReducedMotion();
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  return (
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
      style={[styles.frame, style]}
    >
      {placeholder}
      {source && (
        <Image
          // A phone never tries a failed photo again by itself, so it starts afresh with the network.
          key={String(online || !failed)}
          onError={() => setFailed(true)}
          source={source}
          recyclingKey={url}
          alt=""
          accessibilityLabel=""
          draggable={false}
          cachePolicy="memory-disk"
          transition={still ? 0 : motion.quick}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function Avatar({ size = 48, style, ...photo }: PhotoProps & { size?: number }): ReactNode {
  return (
    <Photo
      placeholder={<Icon name="userRound" size={size / 2} color="outline" />}
      style={[{ width: size, height: size, borderRadius: radius.pill }, style]}
      {...photo}
    />
  );
}

interface FaceStackProps {
  faces: readonly { personId: string; avatarUrl: string | null }[];
  size?: number;
}

export function FaceStack({ faces, size = 32 }: FaceStackProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {faces.map(({ personId, avatarUrl }, index) => (
        <Avatar
          key={personId}
          url={avatarUrl}
          size={size}
          style={[styles.face, index > 0 && { marginStart: -size / 4 }]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
  },
  stack: { flexDirection: "row", alignItems: "center" },
  face: { borderWidth: 2, borderColor: colors.background },
}));
