import { profileLimits } from "@orbit/contract/api/profiles";
import { type ReactNode, useState } from "react";
import { PhotoEditor } from "@/features/photos/photo-editor";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FieldError } from "@/ui/field-error";
import { StepScreen } from "./step-screen";
import type { Onboarding } from "./use-onboarding";

export function PhotosStep({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const { photos, save, send, busy, disabledReason } = onboarding;
  const [tried, setTried] = useState(false);

  async function submit(): Promise<void> {
    setTried(true);
    // Saving now keeps the photos from being purged, however long the other steps take.
    if (!photos.problem && (await save())) send({ type: "next", from: "photos" });
  }

  const range = { min: profileLimits.minPhotos, max: profileLimits.maxPhotos };
  return (
    <StepScreen
      onboarding={onboarding}
      heading={{ title: t("onboarding.photos.title"), lead: t("onboarding.photos.lead", range) }}
      footer={
        <>
          <FieldError error={tried ? photos.problem : undefined} />
          <Button
            label={t("common.continue")}
            busy={busy}
            disabledReason={disabledReason}
            onPress={submit}
          />
        </>
      }
    >
      <PhotoEditor photos={photos} />
    </StepScreen>
  );
}
