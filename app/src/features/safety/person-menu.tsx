import { type ReactNode, useState } from "react";
import { t } from "@/i18n";
import { confirm } from "@/ui/dialog";
import { MenuButton, type MenuItem } from "@/ui/menu";
import { ReportSheet } from "./report-sheet";
import { useBlocking } from "./use-blocking";

interface PersonMenuProps {
  personId: string;
  /** Null when it is not known, as for a deleted account. */
  firstName: string | null;
  /** Listed above Report and Block. */
  extraItems?: readonly (MenuItem | false | undefined)[];
  /** Leaves Block out. */
  blocked?: boolean;
  /** Called once the person is blocked, so that their screen can be left. */
  onGone?(): unknown;
}

/** The "…" button for a person, with the block confirmation and the report sheet. */
export function PersonMenu(props: PersonMenuProps): ReactNode {
  const { personId, firstName, extraItems = [], blocked, onGone } = props;
  const name = firstName ?? t("safety.someone");
  const [reporting, setReporting] = useState(false);
  const block = useBlocking("block", personId, name, onGone);
  const { disabledReason } = block;

  async function confirmBlock(): Promise<void> {
    const sure = await confirm({
      title: t("safety.block.title", { name }),
      message: t("safety.block.message"),
      confirmLabel: t("safety.block.action"),
      danger: true,
    });
    if (sure) await block.run();
  }

  return (
    <>
      <MenuButton
        label={t("safety.menu", { name })}
        title={firstName ?? t("common.more")}
        items={[
          ...extraItems,
          {
            label: t("safety.report.action"),
            icon: "flag",
            disabledReason,
            onPress: () => setReporting(true),
          },
          !blocked && {
            label: t("safety.block.action"),
            icon: "ban",
            danger: true,
            disabledReason,
            onPress: confirmBlock,
          },
        ]}
      />
      <ReportSheet
        key={personId}
        open={reporting}
        onClose={() => setReporting(false)}
        personId={personId}
        name={name}
        onBlock={blocked ? undefined : block.run}
      />
    </>
  );
}
