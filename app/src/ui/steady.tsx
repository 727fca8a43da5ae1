import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const DOUBLE_TAP_MS = 400;

/** Takes no taps just after `place` changes, so that a double tap misses what has slid under the finger. */
export function Steady({ place, style, ...rest }: ViewProps & { place: unknown }): ReactNode {
  const [settled, setSettled] = useState(place);
  useEffect(() => {
    if (place === settled) return;
    const timer = setTimeout(setSettled, DOUBLE_TAP_MS, place);
    return () => clearTimeout(timer);
  }, [place, settled]);
  return <View {...rest} collapsable={false} style={[style, settled !== place && styles.moving]} />;
}

const styles = StyleSheet.create({ moving: { pointerEvents: "none" } });
