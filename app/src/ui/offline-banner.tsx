import type { ReactNode } from "react";
import { View } from "react-native";
import { useOnline } from "@/data/use-online";
import { t } from "@/i18n";
import { Icon } from "./icon";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { space } from "./tokens";

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  if (useOnline()) return null;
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
