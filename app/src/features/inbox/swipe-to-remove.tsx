import { type ReactNode, useMemo, useRef, useState } from "react";
import {
  Animated,
  PanResponder,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { direction, t } from "@/i18n";
import { Icon } from "@/ui/icon";
import { useReducedMotion } from "@/ui/phone-parts";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { motion, radius, space } from "@/ui/tokens";

const TOWARD_START = direction === "rtl" ? 1 : -1;
/** A drag counts as a swipe after the first distance, and removes the row after the second. */
const STARTS_AT = 12;
const REMOVES_AT = 112;

interface SwipeToRemoveProps {
  enabled: boolean;
  /** The row slides back if it is still mounted once this settles. */
  onRemove(): Promise<unknown>;
  children: ReactNode;
}

export function SwipeToRemove(props: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : motion.quick;
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const latest = useRef(props);
  latest.current = props;

  const responder = useMemo(() => {
    function slideTo(distance: number, then: () => unknown): void {
      const useNativeDriver = Platform.OS !== "web";
      const toValue = distance * TOWARD_START;
      Animated.timing(offset, { toValue, duration, useNativeDriver }).start(() => void then());
    }
    const slideBack = (): void => slideTo(0, () => setSwiping(false));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        latest.current.enabled && dx * TOWARD_START > Math.max(STARTS_AT, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) =>
        offset.setValue(Math.max(0, dx * TOWARD_START) * TOWARD_START),
      onPanResponderRelease: (_, { dx }) =>
        dx * TOWARD_START < REMOVES_AT
          ? slideBack()
          : slideTo(width, () => latest.current.onRemove().finally(slideBack)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: slideBack,
    });
  }, [offset, width, duration]);

  return (
    <View {...responder.panHandlers} style={styles.frame}>
      {swiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon name="eyeOff" color="textMuted" />
          <Text variant="label" color="textMuted" strong>
            {t("inbox.swipe")}
          </Text>
        </View>
      )}
      <Animated.View style={[swiping && styles.row, { transform: [{ translateX: offset }] }]}>
        {props.children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Left to itself, a browser takes a sideways drag for scrolling or selecting text.
  frame: { touchAction: "pan-y", userSelect: "none" } as object,
  behind: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  row: { backgroundColor: colors.background },
}));
