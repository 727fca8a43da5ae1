import { moderationRoutes, type ReportInFull } from "@orbit/contract/api/moderation";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useRoute } from "@/data/use-route";
import { ProfileView } from "@/features/profile/profile-view";
import { t } from "@/i18n";
import { Chip } from "@/ui/chip";
import { Loaded } from "@/ui/error-state";
import { goBack } from "@/ui/navigation";
import { Screen } from "@/ui/screen";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { ActionRow } from "./action-row";
import { EvidenceBubble, EvidenceThread } from "./evidence-thread";
import { nameOrDeleted } from "./names";
import { ReportActions } from "./report-actions";
import { ReportSummary } from "./report-summary";
import { useRoomy } from "./use-roomy";

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" color="textMuted" strong heading={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

function Case({ report }: { report: ReportInFull }): ReactNode {
  const roomy = useRoomy();
  const { evidence, earlierActions } = report;
  return (
    <Column gap="xxl" style={roomy && styles.across}>
      <Column gap="xl" style={roomy && styles.matter}>
        <ReportSummary report={report}>
          {report.targetSuspended && (
            <Chip icon="userRoundX" label={t("moderation.report.alreadySuspended")} />
          )}
        </ReportSummary>
        <Part title={t("moderation.report.earlier")}>
          {earlierActions.map((action) => (
            <ActionRow key={action.id} action={action} />
          ))}
          {earlierActions.length === 0 && (
            <Text color="textMuted">{t("moderation.report.noEarlier")}</Text>
          )}
        </Part>
        {evidence.notes.length > 0 && (
          <Part title={t("moderation.report.notes")}>
            {evidence.notes.map((note) => (
              <EvidenceBubble key={note} text={note} fromTarget />
            ))}
          </Part>
        )}
        <Part title={t("moderation.report.messages")}>
          <EvidenceThread report={report} />
        </Part>
      </Column>
      <Column style={roomy && styles.profile}>
        <Part title={t("moderation.report.profile")}>
          {evidence.profile ? (
            <ProfileView profile={evidence.profile} />
          ) : (
            <Text color="textMuted">{t("moderation.report.noProfile")}</Text>
          )}
        </Part>
      </Column>
    </Column>
  );
}

export function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(moderationRoutes.report, { params: { id } }, { persist: false });
  const report = query.data;
  return (
    <Screen
      title={
        report
          ? t("moderation.report.title", { name: nameOrDeleted(report.targetName) })
          : t("moderation.report.untitled")
      }
      back="/moderation"
      wide
      footer={
        report?.state === "open" && (
          <ReportActions report={report} onDecided={() => goBack("/moderation")} />
        )
      }
    >
      <Loaded query={query}>{(loaded) => <Case report={loaded} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: "row" },
  matter: { flex: 1 },
  profile: { width: 400 },
});
