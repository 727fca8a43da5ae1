import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useReducedMotion } from "./phone-parts";
import type { SheetFrameProps } from "./sheet-frame";
import { themedStyles } from "./theme";
import { layout, motion, radius, shadow, space } from "./tokens";

/** At the bottom of a narrow window, and in the middle of a wide one. */
export function SheetFrame({ children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const wide = useWindowDimensions().width > layout.column;
  const still = useReducedMotion();
  return (
    <ScrollView
      style={[styles.frame, wide ? styles.centred : styles.docked, !still && styles.rising]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 0,
    maxHeight: "92%",
    paddingTop: space.md,
    borderRadius: radius.photo,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
  docked: {
    marginTop: "auto",
    paddingBottom: "env(safe-area-inset-bottom)",
    borderBottomStartRadius: 0,
    borderBottomEndRadius: 0,
  } as object,
  centred: { width: 480, alignSelf: "center", padding: space.sm },
  rising: {
    animationKeyframes: { from: { transform: "translateY(48px)" } },
    animationDuration: `${motion.normal}ms`,
    animationTimingFunction: "cubic-bezier(0.2, 0.8, 0.2, 1)",
  } as object,
}));
