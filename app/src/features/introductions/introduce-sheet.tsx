import { introductionRoutes } from "@orbit/contract/api/introductions";
import type { Face } from "@orbit/contract/api/orbit";
import type { ReactNode } from "react";
import { toast } from "@/device/toast";
import { NoteSheet } from "@/features/connections/note-sheet";
import { useTieAction } from "@/features/connections/use-tie-action";
import { t } from "@/i18n";

interface IntroduceSheetProps {
  one: Pick<Face, "personId" | "firstName">;
  other: Pick<Face, "personId" | "firstName">;
  onClose(): void;
  onSent?(): void;
}

export function IntroduceSheet({ one, other, onClose, onSent }: IntroduceSheetProps): ReactNode {
  const introduce = useTieAction(introductionRoutes.introduce, () => {
    toast.done(t("introductions.make.done"));
    onClose();
    onSent?.();
  });
  return (
    <NoteSheet
      title={t("introductions.make.pair", { one: one.firstName, other: other.firstName })}
      hint={t("introductions.make.explain")}
      placeholder={t("introductions.make.placeholder")}
      sendLabel={t("introductions.make.send")}
      action={introduce}
      onSend={(note) =>
        introduce.run({ body: { oneId: one.personId, otherId: other.personId, note } })
      }
      onClose={onClose}
    />
  );
}
