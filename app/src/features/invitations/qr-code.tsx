import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";
import { palettes, radius } from "@/ui/tokens";

const SIZE = 232;

/** Dark on light in both schemes, since some cameras read nothing else. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { ecc: "M", border: 4 });
    const cells = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { size, path: cells.join("") };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: "center",
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: palettes.light.border,
    backgroundColor: palettes.light.background,
  },
});
