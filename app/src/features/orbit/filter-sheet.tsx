import { type OrbitKind, orbitKinds } from "@orbit/contract/api/orbit";
import type { ReactNode } from "react";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Checkbox } from "@/ui/choices";
import { ListSection } from "@/ui/list";
import { Sheet, type SheetProps } from "@/ui/sheet";
import { Column } from "@/ui/stack";
import { badgeIcons } from "./badge";

interface FilterSheetProps extends Pick<SheetProps, "open" | "onClose"> {
  /** With none chosen, everyone is shown. */
  kinds: OrbitKind[];
  onChange(kinds: OrbitKind[]): void;
}

export function FilterSheet({ kinds, onChange, ...sheet }: FilterSheetProps): ReactNode {
  function choose(kind: OrbitKind, wanted: boolean): void {
    onChange(orbitKinds.filter((each) => (each === kind ? wanted : kinds.includes(each))));
  }
  return (
    <Sheet {...sheet} title={t("orbit.filter.title")}>
      <ListSection>
        {orbitKinds.map((kind) => (
          <Checkbox
            key={kind}
            icon={badgeIcons[kind]}
            label={t(`orbit.filter.kinds.${kind}`)}
            hint={t(`orbit.filter.hints.${kind}`)}
            value={kinds.includes(kind)}
            onChange={(wanted) => choose(kind, wanted)}
          />
        ))}
      </ListSection>
      <Column gap="xs">
        <Button label={t("common.done")} onPress={sheet.onClose} />
        <Button
          variant="ghost"
          label={t("orbit.filter.clear")}
          onPress={() => {
            onChange([]);
            sheet.onClose();
          }}
        />
      </Column>
    </Sheet>
  );
}
