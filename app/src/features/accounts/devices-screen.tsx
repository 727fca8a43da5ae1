import { accountLimits, accountRoutes, type Device } from "@orbit/contract/api/accounts";
import type { ReactNode } from "react";
import { useAction } from "@/data/use-action";
import { useRoute } from "@/data/use-route";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { formatDay } from "@/i18n/dates";
import { Button } from "@/ui/button";
import { Loaded } from "@/ui/error-state";
import { ListRow, ListSection } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

const afterwards = {
  invalidates: [accountRoutes.devices],
  onSuccess: () => toast.done(t("accounts.devices.signedOut")),
};

function DeviceRow({ device }: { device: Device }): ReactNode {
  const signOut = useAction(accountRoutes.signOutDevice, afterwards);
  const name = device.name || t("accounts.devices.unnamed");
  if (device.current)
    return <ListRow icon="circleCheck" title={name} subtitle={t("accounts.devices.current")} />;
  return (
    <ListRow
      icon="smartphone"
      title={name}
      subtitle={t("accounts.devices.lastUsed", { when: formatDay(device.lastSeenAt) })}
      trailing={
        <Button
          small
          variant="secondary"
          label={t("common.signOut")}
          accessibilityLabel={t("accounts.devices.signOut", { name })}
          busy={signOut.busy}
          disabledReason={signOut.disabledReason}
          onPress={() => signOut.run({ params: { id: device.id } })}
        />
      }
    />
  );
}

export function DevicesScreen(): ReactNode {
  const devices = useRoute(accountRoutes.devices, { query: { limit: accountLimits.devices } });
  const signOutOthers = useAction(accountRoutes.signOutOthers, afterwards);
  return (
    <Screen title={t("accounts.devices.title")} back="/settings">
      <Text color="textMuted">{t("accounts.devices.intro")}</Text>
      <Loaded query={devices}>
        {({ items }) => (
          <>
            <ListSection>
              {[...items]
                .sort((one, other) => Number(other.current) - Number(one.current))
                .map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
            </ListSection>
            {items.length > 2 && (
              <Button
                variant="secondary"
                label={t("accounts.devices.signOutOthers")}
                busy={signOutOthers.busy}
                disabledReason={signOutOthers.disabledReason}
                onPress={() => signOutOthers.run()}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
