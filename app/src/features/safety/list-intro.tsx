import type { ReactNode } from "react";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";

export function ListIntro({ children }: { children: string }): ReactNode {
  return (
    <Text color="textMuted" style={{ paddingVertical: space.sm }}>
      {children}
    </Text>
  );
}
