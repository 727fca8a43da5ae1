import { moderationRoutes, type Report } from "@orbit/contract/api/moderation";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { usePages } from "@/data/use-pages";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { ModerationList } from "./moderation-list";
import { nameOrDeleted } from "./names";
import { QueueRow } from "./queue-row";
import { ReportActions } from "./report-actions";
import { ReportSummary } from "./report-summary";

function ReportRow({ report, above }: { report: Report; above: Report | undefined }): ReactNode {
  const count = report.earlierActionCount;
  const person = {
    name: nameOrDeleted(report.targetName),
    note: count > 0 && t("moderation.earlierCount", { count }),
  };
  return (
    <QueueRow
      first={!above}
      person={above?.targetId === report.targetId ? undefined : person}
      actions={
        <ReportActions report={report}>
          <Button
            small
            variant="soft"
            label={t("moderation.review")}
            onPress={() => router.push(`/moderation/reports/${report.id}`)}
          />
        </ReportActions>
      }
    >
      <ReportSummary report={report} />
    </QueueRow>
  );
}

export function ReportsTab(): ReactNode {
  const reports = usePages(moderationRoutes.reports, {}, { persist: false });
  return (
    <ModerationList
      name="reports"
      pages={reports}
      renderItem={(report, index) => (
        <ReportRow key={report.id} report={report} above={reports.items?.[index - 1]} />
      )}
    />
  );
}
