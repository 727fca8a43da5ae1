import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useSession } from "@/data/use-session";
import { inPhoneBrowser } from "@/device/pointer";
import { t } from "@/i18n";
import { Button } from "@/ui/button";

/** One app serves every community, so it cannot claim their domains: a phone's browser hands the link over. */
export function OpenInApp({ code }: { code: string }): ReactNode {
  const { serverUrl } = useSession();
  if (!inPhoneBrowser) return null;
  return (
    <Button
      small
      variant="link"
      icon="smartphone"
      label={t("invitations.holder.openApp")}
      onPress={() =>
        Linking.openURL(`orbit://invite/${code}?server=${encodeURIComponent(serverUrl)}`)
      }
    />
  );
}
