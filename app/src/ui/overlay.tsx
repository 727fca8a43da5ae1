import { createContext, type ReactNode, use, useEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useSystemScreen } from "@/device/system-screen";
import { GestureRoot } from "./phone-parts";
import { useColors } from "./theme";

/** False on a screen that a link or a notification has covered with another. */
export const InFront = createContext(true);

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A layer over the dimmed app that holds focus, and closes on Escape, Back or a tap outside. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { scrim } = useColors();
  const givesWay = useSystemScreen() && Platform.OS === "ios";
  useEffect(() => {
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);
  if (!use(InFront)) return null;
  const layer = (
    <GestureRoot
      style={[styles.layer, givesWay && styles.aside]}
      aria-hidden={givesWay || undefined}
      accessibilityViewIsModal={!givesWay}
      onAccessibilityEscape={onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      {children}
    </GestureRoot>
  );
  // iOS refuses to present a modal, a picker or a share sheet while another modal is leaving.
  if (Platform.OS === "ios")
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!givesWay}>
        {layer}
      </FullWindowOverlay>
    );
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

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: "center" },
  aside: { opacity: 0, pointerEvents: "none" },
});
