import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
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
    // On Android the sheet is a window of its own, and the library watches only the app's for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === "android"}
      style={StyleSheet.absoluteFill}
      pointerEvents="box-none"
    >
      <View style={{ flex: 1, pointerEvents: "box-none" }}>
        <BottomSheet
          // Left on, a screen reader would meet the whole sheet as one control.
          accessible={false}
          enablePanDownToClose={!guarded}
          onClose={onClose}
          topInset={insets.top + space.xl}
          android_keyboardInputMode="adjustResize"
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
      </View>
    </KeyboardAvoidingView>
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
