import { contactRoutes } from "@orbit/contract/api/contacts";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import type { ReactNode } from "react";
import { useAction } from "@/data/use-action";
import { useRoute } from "@/data/use-route";
import { contactSource } from "@/device/contacts";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/dialog";
import { Loaded } from "@/ui/error-state";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { Text } from "@/ui/text";
import { Explanation, SharedSources } from "./explanation";
import { ShareButton } from "./share-button";
import { useAddressBook } from "./use-address-book";

export function ContactsScreen(): ReactNode {
  const summary = useRoute(contactRoutes.summary);
  const book = useAddressBook();
  const remove = useAction(contactRoutes.removeAll, {
    invalidates: [contactRoutes.summary, orbitRoutes.list],
    onSuccess: () => toast.done(t("contacts.remove.done")),
  });

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: t("contacts.remove.title"),
      message: t("contacts.remove.message"),
      confirmLabel: t("contacts.remove.confirm"),
      danger: true,
    });
    if (sure) await remove.run();
  }

  return (
    <Screen title={t("contacts.title")} back="/settings">
      <Loaded query={summary} skeleton={<SkeletonRows count={3} avatar={false} />}>
        {({ sources }) => (
          <>
            <Text color="textMuted">{t("contacts.intro")}</Text>
            <Explanation />
            <SharedSources sources={sources} />
            <ShareButton
              book={book}
              again={sources.some(({ source }) => source === contactSource)}
            />
            {sources.length > 0 && (
              <Button
                variant="secondary"
                label={t("contacts.remove.label")}
                busy={remove.busy}
                disabled={Boolean(remove.disabledReason)}
                onPress={askToRemove}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
