import type { ReactElement, ReactNode } from "react";
import type { Pages } from "@/data/use-pages";
import { t } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { Divider } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { SkeletonRows } from "@/ui/skeleton";

const icons = {
  reports: "shieldCheck",
  appeals: "scale",
  suspensions: "userRoundCheck",
  log: "gavel",
} as const;

interface ModerationListProps<Item> {
  name: keyof typeof icons;
  pages: Pages<Item>;
  renderItem(item: Item, index: number): ReactElement;
}

export function ModerationList<Item>({ name, ...list }: ModerationListProps<Item>): ReactNode {
  return (
    <PagedList
      {...list}
      ItemSeparatorComponent={name === "log" ? Divider : undefined}
      skeleton={<SkeletonRows avatar={false} />}
      empty={
        <EmptyState
          icon={icons[name]}
          title={t(`moderation.empty.${name}.title`)}
          message={t(`moderation.empty.${name}.message`)}
        />
      }
    />
  );
}
