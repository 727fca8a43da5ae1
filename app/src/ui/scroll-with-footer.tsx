import { type ReactNode, useState } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { space } from "./tokens";

export interface ScrollWithFooterProps extends ScrollViewProps {
  footer: ReactNode;
  /** The room beneath the footer, which the keyboard covers first. */
  inset: number;
}

/** The footer rides on the keyboard, and the focused field scrolls clear of both. */
export function ScrollWithFooter({ footer, inset, ...scroll }: ScrollWithFooterProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxxl}
        extraKeyboardSpace={-inset}
        {...scroll}
      />
      <KeyboardStickyView
        offset={{ opened: inset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
