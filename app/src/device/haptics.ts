import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

/** The light tap that marks an accept, a send or a reorder. */
export function haptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {
    // A phone without a motor simply stays still.
  });
}
