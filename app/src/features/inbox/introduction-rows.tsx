import {
  type IntroductionAsk,
  introductionRoutes,
  type OfferedIntroduction,
} from "@orbit/contract/api/introductions";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AnswerButtons } from "@/features/connections/answer-buttons";
import { useOfferAnswers } from "@/features/connections/answers";
import { useTieAction } from "@/features/connections/use-tie-action";
import { IntroduceSheet } from "@/features/introductions/introduce-sheet";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { PersonRow } from "./person-row";

export function OfferRow({ offer }: { offer: OfferedIntroduction }): ReactNode {
  const { person, introducer } = offer;
  const name = person.firstName;
  return (
    <PersonRow
      person={person}
      item={offer}
      reason={t("introductions.from", { introducer: introducer.firstName })}
      faces={[introducer]}
    >
      <AnswerButtons
        answers={useOfferAnswers(offer)}
        name={name}
        inRow={{
          accept: t("introductions.accept", { name }),
          decline: t("introductions.decline", { name }),
        }}
      />
      <Text variant="caption" color="textMuted">
        {t("introductions.bothAccept")}
      </Text>
    </PersonRow>
  );
}

export function AskRow({ ask }: { ask: IntroductionAsk }): ReactNode {
  const { id, asker, person } = ask;
  const names = { one: asker.firstName, other: person.firstName };
  const [writing, setWriting] = useState(false);
  const drop = useTieAction(introductionRoutes.dropAsk);
  return (
    <PersonRow
      person={asker}
      item={ask}
      reason={t("introductions.ask.wish", { name: person.firstName })}
      faces={[person]}
    >
      <Row>
        <Button
          small
          label={t("introductions.ask.introduce")}
          accessibilityLabel={t("introductions.make.pair", names)}
          disabledReason={drop.disabledReason}
          onPress={() => setWriting(true)}
          style={styles.button}
        />
        <Button
          small
          variant="secondary"
          label={t("connections.decline")}
          accessibilityLabel={t("introductions.ask.decline", names)}
          busy={drop.busy}
          disabledReason={drop.disabledReason}
          onPress={() => drop.run({ params: { id } })}
          style={styles.button}
        />
      </Row>
      {writing && <IntroduceSheet one={asker} other={person} onClose={() => setWriting(false)} />}
    </PersonRow>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
