import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { space } from "./tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = "md", style, ...rest }: StackProps): ReactNode {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

export function Row({
  gap = "sm",
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <View
      style={[
        { flexDirection: "row", alignItems: "center", gap: space[gap] },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
      {...rest}
    />
  );
}
