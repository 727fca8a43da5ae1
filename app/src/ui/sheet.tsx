import { createContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { SheetFrame, type SheetFrameProps } from "./sheet-frame";
import { Text } from "./text";
import { layout, space } from "./tokens";
import { useArrivalFocus } from "./use-arrival-focus";

export const InSheet = createContext(false);

export interface SheetProps extends SheetFrameProps {
  open: boolean;
  title: string;
}

/** Its children mount as it opens, so a form inside starts afresh each time. */
export function Sheet({ open, title, children, ...frame }: SheetProps): ReactNode {
  const content = useArrivalFocus(open && title);
  if (!open) return null;
  return (
    <Overlay label={title} onClose={frame.onClose}>
      <SheetFrame {...frame}>
        <View ref={content} style={styles.content}>
          <View style={styles.header}>
            <Text variant="heading" heading={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t("common.close")} onPress={frame.onClose} />
          </View>
          <InSheet value>{children}</InSheet>
        </View>
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingBottom: space.lg, gap: space.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginEnd: -space.sm,
    marginBottom: -space.sm,
  },
  title: { flex: 1 },
});
