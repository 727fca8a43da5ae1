import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "./theme";
import { motion, radius, shadow, space } from "./tokens";

export interface SheetFrameProps {
  onClose(): void;
  /** Turns off dragging it away, for a sheet whose `onClose` may ask first. */
  guarded?: boolean;
  children: ReactNode;
}

export function SheetFrame({ onClose, guarded, children }: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      // Left on, a screen reader would meet the whole sheet as one control.
      accessible={false}
      enablePanDownToClose={!guarded}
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
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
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
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
