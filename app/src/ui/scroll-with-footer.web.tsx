import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { ScrollWithFooterProps } from "./scroll-with-footer";

/** A browser makes room for the keyboard itself. */
export function ScrollWithFooter({
  footer,
  inset: _,
  ...scroll
}: ScrollWithFooterProps): ReactNode {
  return (
    <>
      <ScrollView {...scroll} />
      {footer}
    </>
  );
}
