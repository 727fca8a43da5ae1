import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { toast } from "@/device/toast";

/** Explains a disabled control that has no room for a sentence, when it is tapped. */
export function Tooltip({ text, children }: { text?: string; children: ReactNode }): ReactNode {
  if (!text) return children;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => toast.error(text)}>
      <View style={{ pointerEvents: "none" }}>{children}</View>
    </Pressable>
  );
}
