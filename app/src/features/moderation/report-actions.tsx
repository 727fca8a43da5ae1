import { moderationRoutes, type Report, type ReportInFull } from "@orbit/contract/api/moderation";
import { type ReactNode, useState } from "react";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/dialog";
import { Row } from "@/ui/stack";
import { RemovePhotoSheet, SuspendSheet, WarnSheet } from "./report-sheets";
import { useDecision } from "./use-decision";
import { useRoomy } from "./use-roomy";

type SheetName = "warn" | "removePhoto" | "suspend";

const TWO_TO_A_ROW = { flexGrow: 1, minWidth: "40%" } as const;

interface ReportActionsProps {
  /** With its evidence, it also offers the milder measures. */
  report: Report | ReportInFull;
  onDecided?(): unknown;
  /** Buttons that come first. */
  children?: ReactNode;
}

export function ReportActions({ report, onDecided, children }: ReportActionsProps): ReactNode {
  const [shown, setShown] = useState<SheetName>();
  const dismiss = useDecision(moderationRoutes.dismiss, t("moderation.dismiss.done"), onDecided);
  const { disabledReason } = dismiss;
  const photos = "evidence" in report ? report.removablePhotos : undefined;
  const style = !useRoomy() && photos ? TWO_TO_A_ROW : undefined;

  async function confirmDismissal(): Promise<void> {
    const sure = await confirm({
      title: t("moderation.dismiss.title"),
      message: t("moderation.dismiss.message"),
      confirmLabel: t("moderation.dismiss.action"),
    });
    if (sure) await dismiss.run({ params: { id: report.id } });
  }
  const opener = (name: SheetName): ReactNode => (
    <Button
      small
      variant={name === "suspend" && photos ? "danger" : "secondary"}
      label={t(`moderation.${name}.action`)}
      disabledReason={disabledReason}
      onPress={() => setShown(name)}
      style={style}
    />
  );
  const sheet = {
    report,
    onClose: () => setShown(undefined),
    onDecided(): void {
      setShown(undefined);
      onDecided?.();
    },
  };

  return (
    <Row wrap>
      {children}
      <Button
        small
        variant="secondary"
        label={t("moderation.dismiss.action")}
        busy={dismiss.busy}
        disabledReason={disabledReason}
        onPress={confirmDismissal}
        style={style}
      />
      {photos && report.targetName !== null && opener("warn")}
      {photos?.length ? opener("removePhoto") : null}
      {opener("suspend")}
      <SuspendSheet {...sheet} open={shown === "suspend"} />
      {photos && <WarnSheet {...sheet} open={shown === "warn"} />}
      {photos && <RemovePhotoSheet {...sheet} photos={photos} open={shown === "removePhoto"} />}
    </Row>
  );
}
