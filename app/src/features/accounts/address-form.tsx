import { emailAddress } from "@orbit/contract/contact-hash";
import { getLocales } from "expo-localization";
import type { ReactNode } from "react";
import { z } from "zod";
import { useConfig } from "@/data/use-route";
import { loadNumberRules } from "@/device/load-number-rules";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FormField, useZodForm } from "@/ui/form";
import { type Address, type AddressKind, type SentCode, sendCode } from "./codes";
import { emailInput, phoneInput } from "./fields";
import { useSubmit } from "./use-submit";

const schemas = {
  phone: z.object({ address: z.string().trim().min(1).max(100) }),
  email: z.object({ address: emailAddress }),
};

interface AddressFormProps {
  kind: AddressKind;
  label?: string;
  initial: string;
  onSent(sent: SentCode): void;
}

export function AddressForm({ kind, label, initial, onSent }: AddressFormProps): ReactNode {
  const inDemo = Boolean(useConfig().data?.demo);
  const form = useZodForm<{ address: string }, { address: string }>(schemas[kind], {
    address: initial,
  });

  async function read(typed: string): Promise<Address> {
    if (kind === "email") return { kind, value: typed, formatted: typed };
    const region = getLocales()[0]?.regionCode ?? undefined;
    const { readOwnNumber } = await loadNumberRules();
    const { number, formatted } = readOwnNumber(typed, region, inDemo);
    return { kind, value: number, formatted };
  }

  const submit = useSubmit(form, {
    label: t("accounts.code.send"),
    field: "address",
    action: async ({ address }) => onSent(await sendCode(await read(address))),
  });
  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={label ?? t(`accounts.${kind}.label`)}
        {...(kind === "phone" ? { ...phoneInput, hint: t("accounts.phone.hint") } : emailInput)}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit.onPress}
      />
      <Button {...submit} />
    </>
  );
}
