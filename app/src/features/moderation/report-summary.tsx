import type { Report } from "@orbit/contract/api/moderation";
import type { ReactNode } from "react";
import { t } from "@/i18n";
import { formatAge } from "@/i18n/dates";
import { Chip } from "@/ui/chip";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { nameOrDeleted } from "./names";

/** Who reported, why and when. `children` are further chips. */
export function ReportSummary({
  report,
  children,
}: {
  report: Report;
  children?: ReactNode;
}): ReactNode {
  const urgent = report.reason === "underage";
  return (
    <Column gap="sm">
      <Row wrap>
        <Chip
          label={t(`safety.reasons.${report.reason}`)}
          icon={urgent ? "triangleAlert" : "flag"}
          selected={urgent}
        />
        <Chip label={t(`moderation.states.${report.state}`)} />
        {children}
      </Row>
      {report.note ? <Text selectable>{report.note}</Text> : null}
      <Text variant="label" color="textMuted">
        {t("moderation.reportedBy", {
          name: nameOrDeleted(report.reporterName),
          when: formatAge(report.createdAt),
        })}
      </Text>
    </Column>
  );
}
