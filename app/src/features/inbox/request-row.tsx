import { connectionRoutes, type ListedRequest } from "@orbit/contract/api/connections";
import type { ReactNode } from "react";
import { toast } from "@/device/toast";
import { AnswerButtons } from "@/features/connections/answer-buttons";
import { useRequestAnswers } from "@/features/connections/answers";
import { useTieAction } from "@/features/connections/use-tie-action";
import { t } from "@/i18n";
import { PersonRow } from "./person-row";
import { SwipeToRemove } from "./swipe-to-remove";

function whoInCommon({ mutuals, mutualCount }: ListedRequest): string {
  const [first, second] = mutuals.map((face) => face.firstName);
  if (!first) return t("inbox.wantsToConnect");
  if (!second) return t("connections.mutuals.one", { first });
  return mutualCount === 2
    ? t("connections.mutuals.two", { first, second })
    : t("connections.mutuals.many", { first, count: mutualCount - 1 });
}

export function RequestRow({ request }: { request: ListedRequest }): ReactNode {
  const { id, person, mutuals } = request;
  const name = person.firstName;
  const answers = useRequestAnswers(id, name);
  const { run, disabledReason } = useTieAction(connectionRoutes.hide, () =>
    toast.done(t("inbox.hidden", { name })),
  );
  const hide = (): Promise<unknown> => run({ params: { id } });
  return (
    <SwipeToRemove enabled={!disabledReason} onRemove={hide}>
      <PersonRow person={person} item={request} reason={whoInCommon(request)} faces={mutuals}>
        <AnswerButtons
          answers={answers}
          name={name}
          inRow={{ accept: t("inbox.accept", { name }), decline: t("inbox.decline", { name }) }}
          moreItems={[
            {
              icon: "eyeOff",
              label: t("inbox.hide"),
              hint: t("inbox.hideHint"),
              disabledReason,
              onPress: hide,
            },
          ]}
        />
      </PersonRow>
    </SwipeToRemove>
  );
}
