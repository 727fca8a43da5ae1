import { introductionRoutes } from "@orbit/contract/api/introductions";
import type { Person } from "@orbit/contract/api/profiles";
import { type ReactNode, useState } from "react";
import { toast } from "@/device/toast";
import { NoteSheet } from "@/features/connections/note-sheet";
import { useTieAction } from "@/features/connections/use-tie-action";
import { t } from "@/i18n";
import { RadioGroup } from "@/ui/choices";
import { Avatar } from "@/ui/photo";

export function AskSheet({ person, onClose }: { person: Person; onClose(): void }): ReactNode {
  const { personId, firstName: name, mutuals } = person;
  const [chosenId, setChosenId] = useState<string>();
  const chosen = mutuals.find((face) => face.personId === chosenId) ?? mutuals[0];
  const introducer = chosen?.firstName ?? "";
  const ask = useTieAction(introductionRoutes.ask, () =>
    toast.done(t("introductions.ask.done", { introducer })),
  );
  if (!chosen) return null;
  return (
    <NoteSheet
      title={t("introductions.ask.title", { name })}
      hint={t("introductions.ask.explain", { introducer, name })}
      placeholder={t("introductions.ask.placeholder")}
      sendLabel={t("introductions.ask.send", { introducer })}
      action={ask}
      onSend={(note) => ask.run({ body: { introducerId: chosen.personId, personId, note } })}
      onClose={onClose}
    >
      {mutuals.length > 1 && (
        <RadioGroup
          label={t("introductions.ask.who")}
          options={mutuals.map((face) => ({
            value: face.personId,
            label: face.firstName,
            leading: <Avatar url={face.avatarUrl} size={32} />,
          }))}
          value={chosen.personId}
          onChange={setChosenId}
        />
      )}
    </NoteSheet>
  );
}
