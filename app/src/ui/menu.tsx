import { type ReactNode, useState } from "react";
import { t } from "@/i18n";
import type { IconName } from "./icon";
import { IconButton } from "./icon-button";
import { ListRow, ListSection } from "./list";
import { Sheet, type SheetProps } from "./sheet";

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  disabledReason?: string;
  onPress(): unknown;
}

interface MenuProps extends Pick<SheetProps, "open" | "onClose" | "title"> {
  /** A false item is left out, so that one can be written as `condition && { … }`. */
  items: readonly (MenuItem | false | undefined)[];
  /** Drawn above the items. */
  children?: ReactNode;
}

/** A sheet of actions, which closes when one is chosen. */
export function Menu({ items, children, ...sheet }: MenuProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {children}
      <ListSection>
        {items
          .filter((item): item is MenuItem => Boolean(item))
          .map(({ label, hint, onPress, ...row }) => (
            <ListRow
              key={label}
              {...row}
              title={label}
              subtitle={hint}
              trailing={null}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </ListSection>
    </Sheet>
  );
}

/** The "…" button together with its menu. */
export function MenuButton({
  label = t("common.more"),
  ...menu
}: Pick<MenuProps, "title" | "items"> & { label?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis" label={label} onPress={() => setOpen(true)} />
      <Menu {...menu} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
