import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/stack";
import { space } from "@/ui/tokens";
import { askPermission, usePermission } from "./use-permission";
import { usePush } from "./use-push";

/** Whether this device may notify, and the way to change that. */
export function PermissionNotice(): ReactNode {
  const permission = usePermission();
  const reach = usePush() ? "whileClosed" : "whileOpen";
  if (!permission) return null;
  const title = t(`notifications.device.${permission}`);
  switch (permission) {
    case "granted":
      return <Notice icon="bell" title={title} message={t(`notifications.device.${reach}`)} />;
    case "unasked":
      return (
        <Notice accent icon="bellOff" title={title} message={t("notifications.device.unaskedHint")}>
          <Row style={{ marginTop: space.sm }}>
            <Button small label={t("notifications.device.ask")} onPress={askPermission} />
          </Row>
        </Notice>
      );
    case "denied":
      return Platform.OS === "web" ? (
        <Notice icon="bellOff" title={title} message={t("notifications.device.deniedOnWeb")} />
      ) : (
        <Notice icon="bellOff" title={title} message={t("notifications.device.deniedOnPhone")}>
          <Row style={{ marginTop: space.sm }}>
            <Button
              small
              label={t("notifications.device.openSettings")}
              onPress={() => Linking.openSettings()}
            />
          </Row>
        </Notice>
      );
    case "unsupported":
      return <Notice title={title} message={t("notifications.device.unsupportedHint")} />;
  }
}
