import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactNode } from "react";
import { Platform, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/i18n";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { layout, motion, radius, shadow, space } from "./tokens";

export const InSheet = createContext(false);

export interface SheetProps {
  open: boolean;
  onClose(): void;
  title: string;
  /** Turns off dragging it away, for a sheet whose `onClose` may ask first. */
  guarded?: boolean;
  children: ReactNode;
}

/** Slides up on a phone, and is a centred panel on a wide screen. Its children mount as it opens. */
export function Sheet({ open, onClose, title, guarded, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  if (!open) return null;
  const content = (
    <View style={styles.content}>
      <View style={styles.header}>
        <Text variant="heading" heading={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="x" label={t("common.close")} onPress={onClose} />
      </View>
      {children}
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      {Platform.OS === "web" && width > layout.column ? (
        <ScrollView style={styles.panel}>{content}</ScrollView>
      ) : (
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose={!guarded}
          // A browser scrolls and selects text with the same drag.
          enableContentPanningGesture={Platform.OS !== "web"}
          onClose={onClose}
          topInset={insets.top + space.xl}
          keyboardBlurBehavior="restore"
          animationConfigs={{ duration: motion.normal }}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          >
            <InSheet value>{content}</InSheet>
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </Overlay>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  background: {
    borderTopStartRadius: radius.photo,
    borderTopEndRadius: radius.photo,
    backgroundColor: colors.raised,
    boxShadow: shadow,
    pointerEvents: "none",
  },
  panel: {
    flexGrow: 0,
    width: 480,
    maxHeight: "85%",
    alignSelf: "center",
    padding: space.sm,
    paddingTop: space.lg,
    borderRadius: radius.photo,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: layout.gutter, paddingBottom: space.lg, gap: space.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginEnd: -space.sm,
    marginBottom: -space.sm,
  },
  title: { flex: 1 },
}));
