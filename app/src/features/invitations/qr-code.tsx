import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";
import { palettes, radius } from "@/ui/tokens";

interface QrCodeProps {
  text: string;
  /** Left out for a thumbnail, which screen readers pass over. */
  label?: string;
  width?: number;
}

/** Dark on light in both schemes, since some cameras read nothing else. */
export function QrCode({ text, label, width = 232 }: QrCodeProps): ReactNode {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { ecc: "M", border: 4 });
    const cells = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { size, path: cells.join("") };
  }, [text]);
  return (
    <View
      {...(label && { accessible: true, role: "img", "aria-label": label })}
      style={styles.paper}
    >
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: "center",
    borderRadius: radius.field,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: palettes.light.border,
    backgroundColor: palettes.light.background,
  },
});
