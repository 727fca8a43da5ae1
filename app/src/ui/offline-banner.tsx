import { type ReactNode, use, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useOnline } from "@/data/use-online";
import { t } from "@/i18n";
import { Icon } from "./icon";
import { InFront } from "./overlay";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { space } from "./tokens";

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const online = useOnline();
  const inFront = use(InFront);
  // Only a browser reads out an alert for its role.
  useEffect(() => {
    if (!online && inFront) AccessibilityInfo.announceForAccessibility(t("common.offline"));
  }, [online, inFront]);
  if (online) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="wifiOff" size={16} color="background" />
      <Text variant="label" color="background" strong>
        {t("common.offline")}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xs,
    backgroundColor: colors.text,
  },
}));
