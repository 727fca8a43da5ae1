import { moderationRoutes, type Notice } from "@orbit/contract/api/moderation";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useAction } from "@/data/use-action";
import { usePages } from "@/data/use-pages";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/dates";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Divider } from "@/ui/list";
import { Notice as Aside } from "@/ui/notice";
import { PagedList } from "@/ui/paged-list";
import { Screen } from "@/ui/screen";
import { Sheet } from "@/ui/sheet";
import { SkeletonRows } from "@/ui/skeleton";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";

const { notices, readNotice } = moderationRoutes;

/** If this fails the notice stays unread, which needs no message. */
function useMarkRead(): (id: string) => unknown {
  const { run } = useAction(readNotice, { invalidates: [notices], onError: () => undefined });
  return (id) => run({ params: { id } });
}

function NoticeBody({ kind, reason, message, createdAt }: Notice): ReactNode {
  return (
    <Column gap="sm">
      <Text>{t(`safety.notices.${kind}.message`)}</Text>
      {message ? <Aside icon="messageCircle" message={message} /> : null}
      <Text variant="label" color="textMuted">
        {t("safety.notices.about", {
          reason: t(`safety.reasons.${reason}`),
          date: formatDate(createdAt),
        })}
      </Text>
    </Column>
  );
}

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const markRead = useEffectEvent(useMarkRead());
  useEffect(() => {
    if (!notice.read) markRead(notice.id);
  }, [notice.id, notice.read]);
  return (
    <Column gap="xs" style={{ paddingVertical: space.lg }}>
      <Text variant="heading" heading={2}>
        {t(`safety.notices.${notice.kind}.title`)}
      </Text>
      <NoticeBody {...notice} />
    </Column>
  );
}

export function NoticesScreen(): ReactNode {
  return (
    <Screen title={t("safety.notices.title")} back="/settings" scroll={false}>
      <PagedList
        pages={usePages(notices)}
        skeleton={<SkeletonRows avatar={false} />}
        ItemSeparatorComponent={Divider}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        empty={
          <EmptyState
            icon="shieldCheck"
            title={t("safety.notices.emptyTitle")}
            message={t("safety.notices.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

/** Only a warning or a removed photo interrupts. Other notices wait in Settings. */
export function useUnreadWarnings(): Notice[] {
  const { items = [] } = usePages(notices);
  return items.filter(({ kind, read }) => !read && (kind === "warned" || kind === "photoRemoved"));
}

export function NoticePrompt(): ReactNode {
  const [seen, setSeen] = useState<string[]>([]);
  const markRead = useMarkRead();
  const notice = useUnreadWarnings().find(({ id }) => !seen.includes(id));
  if (!notice) return null;
  const acknowledge = (): void => {
    setSeen([...seen, notice.id]);
    markRead(notice.id);
  };
  return (
    <Sheet open title={t(`safety.notices.${notice.kind}.title`)} onClose={acknowledge}>
      <NoticeBody {...notice} />
      <Button label={t("safety.notices.acknowledge")} onPress={acknowledge} />
    </Sheet>
  );
}
