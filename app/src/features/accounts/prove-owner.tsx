import type { FreshProof, Me } from "@orbit/contract/api/accounts";
import { type ReactNode, useEffect, useState } from "react";
import { z } from "zod";
import { useConfig } from "@/data/use-route";
import { OperatorContact } from "@/features/safety/operator-contact";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { useZodForm } from "@/ui/form";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { ownNumber } from "./own-number";
import { PasswordField } from "./password-field";
import { ProveAddress } from "./prove-address";
import { Step } from "./step";
import { useSubmit } from "./use-submit";

interface ProofProps {
  onProof(proof: FreshProof): Promise<void>;
}

const passwordForm = z.object({ password: z.string().min(1) });

function ByPassword({ onProof }: ProofProps): ReactNode {
  const form = useZodForm(passwordForm, { password: "" });
  const submit = useSubmit(form, {
    label: t("common.continue"),
    field: "password",
    action: onProof,
  });
  return (
    <Step intro={t("accounts.confirm.intro.password")}>
      <PasswordField
        control={form.control}
        name="password"
        label={t("accounts.password.current")}
        onSubmitEditing={submit.onPress}
      />
      <Button {...submit} />
    </Step>
  );
}

function ByNumber({ onProof }: ProofProps): ReactNode {
  const [known, setKnown] = useState<string>();
  useEffect(() => {
    ownNumber().then(
      (number) => setKnown(number ?? ""),
      () => setKnown(""),
    );
  }, []);
  if (known === undefined) return null;
  return (
    <ProveAddress
      kind="phone"
      label={t("accounts.confirm.label.phone")}
      intro={t("accounts.confirm.intro.phone")}
      initial={known}
      onCode={({ address: phone, code, verifier }) => onProof({ phone, code, verifier })}
    />
  );
}

function LostNumber(): ReactNode {
  const [asked, setAsked] = useState(false);
  return (
    <Column gap="lg">
      <Button
        small
        variant="link"
        label={t("accounts.confirm.lostNumber")}
        onPress={() => setAsked(!asked)}
      />
      {asked && (
        <Column gap="lg" aria-live="polite">
          <Text color="textMuted">{t("accounts.confirm.lostNumberHelp")}</Text>
          <OperatorContact />
        </Column>
      )}
    </Column>
  );
}

/** Asks for one of the proofs that this account has, and offers the others. */
export function ProveOwner({ me, onProof }: ProofProps & { me: Me }): ReactNode {
  const channels = useConfig().data?.channels;
  const has = {
    password: me.hasPassword,
    email: me.email !== null && channels?.email !== "off",
    phone: me.phoneCountry !== null && channels?.phone !== "off",
  };
  const ways = (["password", "email", "phone"] as const).filter((way) => has[way]);
  const [chosen = ways[0], choose] = useState<keyof typeof has>();
  const others = ways.filter((way) => way !== chosen);
  return (
    <Column gap="sm">
      <Text strong heading={2}>
        {t("accounts.confirm.title")}
      </Text>
      {chosen === "password" && <ByPassword onProof={onProof} />}
      {chosen === "phone" && <ByNumber onProof={onProof} />}
      {chosen === "email" && (
        <ProveAddress
          kind="email"
          label={t("accounts.confirm.label.email")}
          intro={t("accounts.confirm.intro.email")}
          initial={me.email ?? ""}
          onCode={({ address: email, code, verifier }) => onProof({ email, code, verifier })}
        />
      )}
      {others.map((way) => (
        <Button
          key={way}
          small
          variant="link"
          label={t(`accounts.confirm.use.${way}`)}
          onPress={() => choose(way)}
        />
      ))}
      {me.email === null && <LostNumber />}
    </Column>
  );
}
