import { type Hide, privacyRoutes } from "@orbit/contract/api/privacy";
import { type ReactNode, useEffect, useState } from "react";
import { useAction } from "@/data/use-action";
import type { Pages } from "@/data/use-pages";
import { useAccount } from "@/data/use-session";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/dates";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/dialog";
import { ListRow } from "@/ui/list";
import { hideNames } from "./hide-names";

export function HiddenRow({ hide: { id, createdAt } }: { hide: Hide }): ReactNode {
  const { storage } = useAccount();
  const [known, setKnown] = useState<{ id: string; name: string | null }>();
  useEffect(() => {
    void hideNames(storage)
      .get(id)
      .then((name) => setKnown({ id, name }));
  }, [storage, id]);
  const unhide = useAction(privacyRoutes.unhide, {
    invalidates: [privacyRoutes.hides],
    onSuccess: (_, { params }) => hideNames(storage).remove(params.id),
  });
  // A list reuses its rows, so the last one's name may still be here.
  const name = known?.id === id ? (known.name ?? t("privacy.hide.unnamed")) : "";

  async function askToUnhide(): Promise<void> {
    const sure = await confirm({
      title: t("privacy.unhide.title"),
      message: known?.name
        ? t("privacy.unhide.message", { name })
        : t("privacy.unhide.unnamedMessage"),
      confirmLabel: t("privacy.unhide.confirm"),
    });
    if (sure) await unhide.run({ params: { id } });
  }

  return (
    <ListRow
      title={name}
      subtitle={t("privacy.hide.since", { date: formatDate(createdAt) })}
      trailing={
        <Button
          small
          variant="secondary"
          label={t("privacy.unhide.label")}
          accessibilityLabel={t("privacy.unhide.named", { name })}
          busy={unhide.busy}
          disabledReason={unhide.disabledReason}
          onPress={askToUnhide}
        />
      }
    />
  );
}

/** For a page that does its own scrolling. */
export function HiddenRows({ hides }: { hides: Pages<Hide> }): ReactNode {
  return (
    <>
      {hides.items?.map((hide) => (
        <HiddenRow key={hide.id} hide={hide} />
      ))}
      {hides.hasMore && <Button variant="link" label={t("common.more")} onPress={hides.loadMore} />}
    </>
  );
}
