import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { useColors } from "./theme";

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A layer over the dimmed app that holds focus, and closes on Escape, Back or a tap outside. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { scrim } = useColors();
  useEffect(() => {
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);
  const layer = (
    <GestureHandlerRootView
      style={styles.layer}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      {children}
    </GestureHandlerRootView>
  );
  // iOS refuses to present a modal, a picker or a share sheet while another modal is leaving.
  if (Platform.OS === "ios") return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, justifyContent: "center" } });
