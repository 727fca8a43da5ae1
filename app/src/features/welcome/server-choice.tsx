import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { z } from "zod";
import { session } from "@/data/session";
import { useSession } from "@/data/use-session";
import { hostOf, isOrbitServer, readServerLink } from "@/features/accounts/servers";
import { useSubmit } from "@/features/accounts/use-submit";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FormField, useZodForm } from "@/ui/form";
import { Sheet } from "@/ui/sheet";
import { Column } from "@/ui/stack";

function ServerForm({ onDone }: { onDone(): void }): ReactNode {
  const form = useZodForm(z.object({ address: z.string() }), { address: "" });
  const refuse = (message: string): void => form.setError("address", { message });
  const submit = useSubmit(form, {
    label: t("accounts.server.connect"),
    field: "address",
    async action({ address }): Promise<void> {
      const link = readServerLink(address);
      if (!link) return refuse(t("accounts.server.notAnAddress"));
      if (!(await isOrbitServer(link.serverUrl)))
        return refuse(t("accounts.server.notFound", { host: hostOf(link.serverUrl) }));
      await session.setServerUrl(link.serverUrl);
      onDone();
      if (link.invitation) router.push(`/invite/${link.invitation}`);
    },
  });
  return (
    <Column gap="lg">
      <FormField
        control={form.control}
        name="address"
        label={t("accounts.server.label")}
        hint={t("accounts.server.hint")}
        placeholder={t("accounts.server.example")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit.onPress}
      />
      <Button {...submit} />
    </Column>
  );
}

/** Points a phone at any community's server. */
export function ServerChoice(): ReactNode {
  const { serverUrl } = useSession();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        small
        variant="ghost"
        icon="server"
        label={t("accounts.server.current", { host: hostOf(serverUrl) })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t("accounts.server.title")} onClose={close}>
        <ServerForm onDone={close} />
      </Sheet>
    </>
  );
}
