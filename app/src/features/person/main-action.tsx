import type { OfferedIntroduction } from "@orbit/contract/api/introductions";
import type { Person } from "@orbit/contract/api/profiles";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { AnswerButtons } from "@/features/connections/answer-buttons";
import { useOfferAnswers, useRequestAnswers } from "@/features/connections/answers";
import { useCancelRequest } from "@/features/connections/use-cancel-request";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/dates";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import { RequestButton, type RequestButtonProps } from "./request-button";
import { RequestNote } from "./request-note";
import { useOffer } from "./use-offer";

interface RequestProps {
  requestId: string;
  name: string;
}

function Requested({ requestId, name }: RequestProps): ReactNode {
  const cancel = useCancelRequest(requestId, name);
  return (
    <>
      <Button {...cancel} variant="secondary" icon="clock" label={t("connections.requested")} />
      {!cancel.disabledReason && (
        <Text variant="label" color="textMuted" centered>
          {t("connections.requestedHint", { name })}
        </Text>
      )}
    </>
  );
}

function Incoming({ requestId, name }: RequestProps): ReactNode {
  return <AnswerButtons answers={useRequestAnswers(requestId, name)} name={name} />;
}

function Offered({ offer }: { offer: OfferedIntroduction }): ReactNode {
  const [name, introducer] = [offer.person.firstName, offer.introducer.firstName];
  return (
    <>
      <Text variant="label" strong centered numberOfLines={3}>
        {t("introductions.offered", { introducer, name })}
      </Text>
      <AnswerButtons answers={useOfferAnswers(offer)} name={name} />
    </>
  );
}

function Unconnected({ person, onAddNote }: RequestButtonProps): ReactNode {
  const offer = useOffer(person);
  if (offer && !offer.accepted) return <Offered offer={offer} />;
  return (
    <>
      {offer && (
        <Text variant="label" color="textMuted" centered>
          {t("introductions.accepted", { name: person.firstName })}
        </Text>
      )}
      <RequestButton person={person} onAddNote={onAddNote} />
    </>
  );
}

function ActionForStanding({ person, onAddNote }: RequestButtonProps): ReactNode {
  const { standing, firstName: name } = person;
  switch (standing.state) {
    case "none":
      return <Unconnected person={person} onAddNote={onAddNote} />;
    case "cooldown":
      return (
        <Button
          icon="userRoundPlus"
          label={t("connections.request")}
          disabledReason={t("connections.cooldown", { date: formatDate(standing.until) })}
          onPress={() => {}}
        />
      );
    case "requested":
      return <Requested requestId={standing.requestId} name={name} />;
    case "incoming":
      return <Incoming requestId={standing.requestId} name={name} />;
    case "connected":
      return (
        <Button
          icon="messageCircle"
          label={t("connections.message")}
          onPress={() => router.navigate(`/chat/${standing.conversationId}`)}
        />
      );
  }
}

/** The one thing to do next with a person, pinned within reach of a thumb. */
export function MainAction({ person }: { person: Person }): ReactNode {
  // Kept here, so that a request or introduction that arrives meanwhile takes no note away.
  const [writing, setWriting] = useState(false);
  return (
    <>
      <ActionForStanding person={person} onAddNote={() => setWriting(true)} />
      {writing && <RequestNote person={person} onClose={() => setWriting(false)} />}
    </>
  );
}
