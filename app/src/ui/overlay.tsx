import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { GestureRoot } from "./phone-parts";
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
    <GestureRoot style={styles.layer} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      {children}
    </GestureRoot>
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
