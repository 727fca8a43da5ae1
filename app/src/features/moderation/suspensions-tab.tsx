import { moderationRoutes, type SuspendedPerson } from "@orbit/contract/api/moderation";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { usePages } from "@/data/use-pages";
import { t } from "@/i18n";
import { formatDateTime } from "@/i18n/dates";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { DecisionSheet } from "./decision-sheet";
import { ModerationList } from "./moderation-list";
import { QueueRow } from "./queue-row";
import { useDecision } from "./use-decision";

function SuspensionActions({ person, name }: { person: SuspendedPerson; name: string }): ReactNode {
  const [shown, setShown] = useState<"unsuspend" | "refuse">();
  const onClose = (): void => setShown(undefined);
  const lift = useDecision(
    moderationRoutes.unsuspend,
    t("moderation.unsuspend.done", { name }),
    onClose,
  );
  const refuse = useDecision(moderationRoutes.refuseAppeal, t("moderation.refuse.done"), onClose);
  const params = { personId: person.personId };
  const offered =
    person.appeal?.answer === null ? (["unsuspend", "refuse"] as const) : (["unsuspend"] as const);
  return (
    <Row wrap>
      {person.reportId && (
        <Button
          small
          variant="soft"
          label={t("moderation.seeReport")}
          onPress={() => router.push(`/moderation/reports/${person.reportId}`)}
        />
      )}
      {offered.map((sheet) => (
        <Button
          key={sheet}
          small
          variant="secondary"
          label={t(`moderation.${sheet}.action`)}
          disabledReason={lift.disabledReason}
          onPress={() => setShown(sheet)}
        />
      ))}
      <DecisionSheet
        open={shown === "unsuspend"}
        onClose={onClose}
        title={t("moderation.unsuspend.title", { name })}
        submitLabel={t("moderation.unsuspend.action")}
        action={lift}
        onSubmit={(message) => lift.run({ params, body: { message } })}
      />
      <DecisionSheet
        open={shown === "refuse"}
        onClose={onClose}
        title={t("moderation.refuse.title", { name })}
        submitLabel={t("moderation.refuse.submit")}
        needsMessage
        action={refuse}
        onSubmit={(message) => refuse.run({ params, body: { message } })}
      />
    </Row>
  );
}

function SuspensionRow({ person, first }: { person: SuspendedPerson; first: boolean }): ReactNode {
  const { until, inherited, message, appeal } = person;
  const name = person.firstName ?? t("moderation.newAccount");
  const reason = t(`safety.reasons.${person.reason}`);
  return (
    <QueueRow
      first={first}
      person={{ name, note: inherited && t("moderation.suspension.inherited") }}
      actions={<SuspensionActions person={person} name={name} />}
    >
      <Column gap="sm">
        <Text variant="label" color="textMuted">
          {until
            ? t("moderation.suspension.until", { reason, when: formatDateTime(until) })
            : t("moderation.suspension.noEnd", { reason })}
        </Text>
        {message ? (
          <Notice icon="messageCircle" title={t("moderation.message")} message={message} />
        ) : null}
        {appeal && (
          <Notice icon="scale" title={t("moderation.suspension.appeal")} message={appeal.text} />
        )}
        {appeal?.answer ? (
          <Notice icon="gavel" title={t("moderation.suspension.answer")} message={appeal.answer} />
        ) : null}
      </Column>
    </QueueRow>
  );
}

export function SuspensionsTab({ name }: { name: "appeals" | "suspensions" }): ReactNode {
  const people = usePages(moderationRoutes[name], {}, { persist: false });
  return (
    <ModerationList
      name={name}
      pages={people}
      renderItem={(person, index) => (
        <SuspensionRow key={person.personId} person={person} first={index === 0} />
      )}
    />
  );
}
