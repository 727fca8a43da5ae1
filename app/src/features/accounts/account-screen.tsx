import type { Me } from "@orbit/contract/api/accounts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useConfig, useMe } from "@/data/use-route";
import { t } from "@/i18n";
import { Loaded } from "@/ui/error-state";
import { ListRow, ListSection } from "@/ui/list";
import { Screen } from "@/ui/screen";

function WaysIn({ me }: { me: Me }): ReactNode {
  const channels = useConfig().data?.channels;
  const notSet = t("accounts.settings.notSet");
  const country = me.phoneCountry;
  return (
    <ListSection title={t("accounts.settings.ways")} note={t("accounts.settings.note")}>
      {channels?.phone !== "off" && (
        <ListRow
          icon="phone"
          title={t("accounts.phone.label")}
          subtitle={country ? t("accounts.settings.verified", { country }) : notSet}
          onPress={() => router.push("/settings/phone")}
        />
      )}
      {(channels?.email !== "off" || me.email !== null) && (
        <ListRow
          icon="mail"
          title={t("accounts.email.label")}
          subtitle={me.email ?? notSet}
          onPress={channels?.email === "off" ? undefined : () => router.push("/settings/email")}
        />
      )}
      {me.email !== null && (
        <ListRow
          icon="keyRound"
          title={t("accounts.password.label")}
          subtitle={me.hasPassword ? t("accounts.settings.isSet") : notSet}
          onPress={() => router.push("/settings/password")}
        />
      )}
    </ListSection>
  );
}

export function AccountScreen(): ReactNode {
  return (
    <Screen title={t("accounts.settings.title")} back="/settings">
      <Loaded query={useMe()}>{(me) => <WaysIn me={me} />}</Loaded>
    </Screen>
  );
}
