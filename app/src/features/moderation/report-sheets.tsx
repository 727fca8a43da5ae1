import { moderationRoutes, type Report, type ReportInFull } from "@orbit/contract/api/moderation";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { Checkbox, RadioGroup } from "@/ui/choices";
import { FieldError } from "@/ui/field-error";
import { ListSection } from "@/ui/list";
import { Photo } from "@/ui/photo";
import { radius } from "@/ui/tokens";
import { DecisionSheet, type SheetState } from "./decision-sheet";
import { nameOrDeleted } from "./names";
import { useDecision } from "./use-decision";

interface ReportSheetProps extends SheetState {
  report: Report;
  onDecided(): unknown;
}

const NO_END = 0;
const LENGTHS = [1, 7, 30];

export function SuspendSheet({ report, onDecided, ...sheet }: ReportSheetProps): ReactNode {
  const name = nameOrDeleted(report.targetName);
  const [days, setDays] = useState(NO_END);
  const done = t("moderation.suspend.done", { name });
  const suspend = useDecision(moderationRoutes.suspend, done, onDecided);
  return (
    <DecisionSheet
      {...sheet}
      title={t("moderation.suspend.title", { name })}
      submitLabel={t("moderation.suspend.submit")}
      danger
      action={suspend}
      onSubmit={(message) =>
        suspend.run({ params: { id: report.id }, body: { message, days: days || null } })
      }
    >
      <RadioGroup
        label={t("moderation.suspend.length")}
        value={days}
        onChange={setDays}
        options={[
          ...LENGTHS.map((count) => ({
            value: count,
            label: t("moderation.suspend.days", { count }),
          })),
          {
            value: NO_END,
            label: t("moderation.suspend.noEnd"),
            hint: t("moderation.suspend.noEndHint"),
          },
        ]}
      />
    </DecisionSheet>
  );
}

export function WarnSheet({ report, onDecided, ...sheet }: ReportSheetProps): ReactNode {
  const warn = useDecision(moderationRoutes.warn, t("moderation.warn.done"), onDecided);
  return (
    <DecisionSheet
      {...sheet}
      title={t("moderation.warn.title", { name: nameOrDeleted(report.targetName) })}
      submitLabel={t("moderation.warn.submit")}
      needsMessage
      action={warn}
      onSubmit={(message) => warn.run({ params: { id: report.id }, body: { message } })}
    />
  );
}

export function RemovePhotoSheet({
  report,
  photos,
  onDecided,
  ...sheet
}: ReportSheetProps & { photos: ReportInFull["removablePhotos"] }): ReactNode {
  const [handles, setHandles] = useState<string[]>();
  const done = t("moderation.removePhoto.done");
  const remove = useDecision(moderationRoutes.removePhoto, done, onDecided);
  const chosen = handles ?? [];
  return (
    <DecisionSheet
      {...sheet}
      title={t("moderation.removePhoto.title")}
      submitLabel={t("moderation.removePhoto.submit")}
      danger
      action={remove}
      onSubmit={(message) =>
        chosen.length > 0
          ? remove.run({ params: { id: report.id }, body: { message, handles: chosen } })
          : setHandles([])
      }
    >
      <ListSection>
        {photos.map(({ handle, url }, index) => (
          <Checkbox
            key={handle}
            label={t("moderation.removePhoto.photo", { number: index + 1 })}
            leading={<Photo url={url} style={styles.thumbnail} />}
            value={chosen.includes(handle)}
            onChange={(on) =>
              setHandles(on ? [...chosen, handle] : chosen.filter((other) => other !== handle))
            }
          />
        ))}
      </ListSection>
      {handles?.length === 0 && <FieldError error={t("moderation.removePhoto.choose")} />}
    </DecisionSheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 60, borderRadius: radius.field },
});
