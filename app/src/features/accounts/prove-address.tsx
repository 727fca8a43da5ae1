import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useConfig } from "@/data/use-route";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Row } from "@/ui/stack";
import { space } from "@/ui/tokens";
import { AddressForm } from "./address-form";
import { CodeForm, type TypedCode } from "./code-form";
import type { AddressKind, SentCode } from "./codes";
import { ResendButton } from "./resend-button";
import { Step } from "./step";

export interface Proved extends TypedCode {
  address: string;
  verifier: string;
}

interface ProveAddressProps {
  kind: AddressKind;
  title?: string;
  intro: string;
  /** The field's, where "Phone number" or "Email" would not say which. */
  label?: string;
  initial?: string;
  withPassword?: boolean;
  /** A refusal that it throws is shown in the form. */
  onCode(proved: Proved): Promise<unknown>;
}

function useWhereCodeWent(): (sent: SentCode) => string {
  const { data: config } = useConfig();
  return ({ to, membersOnly }) => {
    if (config?.demo) return t("accounts.code.demo", { code: config.demo.code });
    // A number stays on one line, and reads left to right in any language.
    const address = `\u2066${to.formatted.replace(/ /g, "\u00a0")}\u2069`;
    if (membersOnly) return t("accounts.code.membersOnly", { address });
    const printed = config?.channels[to.kind] === "printed";
    return t(printed ? "accounts.code.printed" : "accounts.code.sent", { address });
  };
}

/** Asks for a number or email, and then for the code that was sent to it. */
export function ProveAddress(props: ProveAddressProps): ReactNode {
  const { kind, title, intro, withPassword, onCode } = props;
  const [initial, setInitial] = useState(props.initial ?? "");
  const [sent, setSent] = useState<SentCode>();
  const whereCodeWent = useWhereCodeWent();
  if (!sent) {
    return (
      <Step title={title} intro={intro}>
        <AddressForm kind={kind} label={props.label} initial={initial} onSent={setSent} />
      </Step>
    );
  }
  const { to, verifier } = sent;
  return (
    <Step title={title && t("accounts.code.title")} intro={whereCodeWent(sent)}>
      <CodeForm
        withPassword={withPassword}
        onSubmit={(typed) => onCode({ ...typed, address: to.value, verifier })}
      />
      <Row wrap style={styles.more}>
        <Button
          small
          variant="link"
          label={t(`accounts.code.change.${kind}`)}
          onPress={() => {
            setInitial(to.formatted);
            setSent(undefined);
          }}
        />
        <ResendButton sent={sent} onSent={setSent} />
      </Row>
    </Step>
  );
}

const styles = StyleSheet.create({ more: { justifyContent: "center", marginTop: -space.md } });
