import type { Face } from "@orbit/contract/api/orbit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

interface NoteProps {
  text: string | null;
  /** Its writer, where that is not the person whom it is shown with. */
  by?: Face;
}

/** A member's own words on a request or an introduction, in the shape of a chat bubble. */
export function Note({ text, by }: NoteProps): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.bubble}>
      {by && (
        <Text variant="label" color="textMuted" strong>
          {by.firstName}
        </Text>
      )}
      {/* A note of nothing but line breaks would otherwise fill the screen. */}
      <Text>{text.replace(/\s*\n\s*/g, " ")}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.photo,
    borderTopStartRadius: space.xs,
    backgroundColor: colors.surface,
  },
}));
