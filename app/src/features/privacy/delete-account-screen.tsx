import { privacyRoutes } from "@orbit/contract/api/privacy";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { session } from "@/data/session";
import { useAction } from "@/data/use-action";
import { useSession } from "@/data/use-session";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { ListRow, ListSection } from "@/ui/list";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { TextField } from "@/ui/text-field";
import { ExportButton } from "./export-button";

const WORD = privacyRoutes.deleteAccount.body.shape.confirm.value;

/** Open to everyone, as the stores link to it: suspended, unfinished and signed-out people too. */
export function DeleteAccountScreen(): ReactNode {
  const { account } = useSession();
  return (
    <Screen title={t("privacy.delete.title")} back="/">
      <Text color="textMuted">{t("privacy.delete.message")}</Text>
      <ListSection>
        {(["gone", "chats", "kept"] as const).map((topic) => (
          <ListRow
            key={topic}
            icon={({ gone: "trash", chats: "messageCircle", kept: "shield" } as const)[topic]}
            title={t(`privacy.delete.${topic}.title`)}
            subtitle={t(`privacy.delete.${topic}.message`)}
          />
        ))}
      </ListSection>
      {account ? (
        <Confirmation />
      ) : (
        <>
          <Notice message={t("privacy.delete.signInFirst")} />
          <Button
            label={t("privacy.delete.signIn")}
            onPress={() => router.replace("/settings/delete")}
          />
        </>
      )}
    </Screen>
  );
}

function Confirmation(): ReactNode {
  const [typed, setTyped] = useState("");
  const deletion = useAction(privacyRoutes.deleteAccount);
  const { account } = useSession();

  async function deleteAccount(): Promise<void> {
    if (!(await deletion.run({ body: { confirm: WORD } }))) return;
    if (account) await session.end(account);
    toast.done(t("privacy.delete.done"));
    router.replace("/welcome");
  }

  return (
    <>
      <ExportButton />
      <TextField
        label={t("privacy.delete.field", { word: WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        variant="danger"
        label={t("privacy.delete.confirm")}
        busy={deletion.busy}
        disabled={typed.trim().toUpperCase() !== WORD}
        disabledReason={deletion.disabledReason}
        onPress={deleteAccount}
      />
    </>
  );
}
