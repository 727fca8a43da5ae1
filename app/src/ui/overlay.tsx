import { createContext, type ReactNode, use, useEffect, useId } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { create } from "zustand";
import { useSystemScreen } from "@/device/system-screen";
import { GestureRoot } from "./phone-parts";
import { useColors } from "./theme";

/** False on a screen that a link or a notification has covered with another. */
export const InFront = createContext(true);

/** The layers on show, lowest first. */
const useLayers = create<string[]>(() => []);

function useCovered(shown: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!shown) return;
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((other) => other !== id), true);
  }, [id, shown]);
  return useLayers((layers) => layers.slice(0, -1).includes(id));
}

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A layer over the dimmed app that holds focus, and closes on Escape, Back or a tap outside. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { scrim } = useColors();
  const givesWay = useSystemScreen() && Platform.OS === "ios";
  const shown = use(InFront);
  const covered = useCovered(shown);
  useEffect(() => {
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);
  if (!shown) return null;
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
      // In a browser, a covered modal loses its role and would still be read out.
      aria-hidden={covered || undefined}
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
