import type { ListedRequest } from "@orbit/contract/api/connections";
import {
  type IntroductionAsk,
  introductionRoutes,
  type MadeIntroduction,
  type OfferedIntroduction,
} from "@orbit/contract/api/introductions";
import type { ReactNode } from "react";
import { useCancelRequest } from "@/features/connections/use-cancel-request";
import { useTieAction } from "@/features/connections/use-tie-action";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/dates";
import { Button, type ButtonProps } from "@/ui/button";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { PersonRow } from "./person-row";

function Status({ until, undo }: { until?: number; undo?: ButtonProps }): ReactNode {
  return (
    <Row>
      <Text variant="label" color="textMuted" style={{ flex: 1 }}>
        {until ? t("introductions.until", { date: formatDate(until) }) : t("inbox.sent.waiting")}
      </Text>
      {undo && <Button small variant="secondary" {...undo} />}
    </Row>
  );
}

export function SentRequestRow({ request }: { request: ListedRequest }): ReactNode {
  const { id, person } = request;
  const name = person.firstName;
  const undo = {
    ...useCancelRequest(id, name),
    label: t("common.cancel"),
    accessibilityLabel: t("inbox.sent.cancel", { name }),
  };
  return (
    <PersonRow person={person} item={request} reason={t("inbox.sent.request")}>
      <Status undo={undo} />
    </PersonRow>
  );
}

export function AcceptedOfferRow({ offer }: { offer: OfferedIntroduction }): ReactNode {
  const { id, person, introducer, expiresAt } = offer;
  const { run, ...state } = useTieAction(introductionRoutes.decline);
  const undo = {
    ...state,
    label: t("introductions.takeBack"),
    accessibilityLabel: t("introductions.takeBackFor", { name: person.firstName }),
    onPress: () => run({ params: { id } }),
  };
  const reason = t("introductions.waiting", { introducer: introducer.firstName });
  return (
    <PersonRow person={person} item={offer} reason={reason} faces={[introducer]}>
      <Status until={expiresAt} undo={undo} />
    </PersonRow>
  );
}

export function SentAskRow({ ask }: { ask: IntroductionAsk }): ReactNode {
  const { id, person, introducer, expiresAt } = ask;
  const { run, ...state } = useTieAction(introductionRoutes.dropAsk);
  const undo = {
    ...state,
    label: t("common.cancel"),
    accessibilityLabel: t("introductions.ask.cancel", { name: person.firstName }),
    onPress: () => run({ params: { id } }),
  };
  const reason = t("introductions.ask.sent", { introducer: introducer.firstName });
  return (
    <PersonRow person={person} item={ask} reason={reason} faces={[introducer]}>
      <Status until={expiresAt} undo={undo} />
    </PersonRow>
  );
}

export function MadeRow({ made }: { made: MadeIntroduction }): ReactNode {
  const { people, connected, expiresAt } = made;
  const [one, other] = people;
  return (
    <PersonRow
      person={one}
      title={t("introductions.made.title", { one: one.firstName, other: other.firstName })}
      item={made}
      reason={t(connected ? "introductions.made.connected" : "introductions.made.open")}
      faces={[other]}
    >
      {!connected && <Status until={expiresAt} />}
    </PersonRow>
  );
}
