import { Toaster as WebToaster } from "burnt/web";
import type { ReactNode } from "react";
import { createPortal } from "react-dom";
import { direction, t } from "@/i18n";
import { useColors } from "./theme";
import { fonts, radius, typeScale } from "./tokens";

export function Toaster(): ReactNode {
  const colors = useColors();
  const style = {
    background: colors.text,
    color: colors.background,
    border: "none",
    borderRadius: radius.field,
    fontFamily: fonts.regular,
    fontSize: typeScale.label.fontSize,
    gap: 12,
    // A toast holds no control, so it must not keep taps from the header beneath it.
    pointerEvents: "none",
  } as const;
  // Outside the app's root, so that it shows above an open sheet.
  return createPortal(
    <WebToaster
      position="top-center"
      mobileOffset={{ top: "calc(env(safe-area-inset-top) + 16px)" }}
      dir={direction}
      customAriaLabel={t("common.notices")}
      toastOptions={{ style }}
    />,
    document.body,
  );
}
