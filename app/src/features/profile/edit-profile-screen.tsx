import { type OwnProfile, profileInput, profileRoutes } from "@orbit/contract/api/profiles";
import { type ReactNode, useState } from "react";
import { FormProvider } from "react-hook-form";
import { updateReply } from "@/data/cached-replies";
import { useAction } from "@/data/use-action";
import { useOnline } from "@/data/use-online";
import { useRoute } from "@/data/use-route";
import { toast } from "@/device/toast";
import { PhotoEditor } from "@/features/photos/photo-editor";
import { readyPhotos } from "@/features/photos/tiles";
import { usePhotoTiles } from "@/features/photos/use-photo-tiles";
import { locale, t } from "@/i18n";
import { Button } from "@/ui/button";
import { Loaded } from "@/ui/error-state";
import { FieldError } from "@/ui/field-error";
import { showFormError, useZodForm } from "@/ui/form";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list";
import { goBack } from "@/ui/navigation";
import { Screen } from "@/ui/screen";
import { Loading, Skeleton } from "@/ui/skeleton";
import { Column, Row } from "@/ui/stack";
import { space } from "@/ui/tokens";
import { CityField } from "./city-field";
import { DetailSections } from "./detail-sections";
import { detailsForm, detailsValues } from "./details-form";
import { FirstNameField } from "./first-name-field";
import { FormSection } from "./form-section";
import { formatBirthDate } from "./typed-date";
import { useDiscardGuard } from "./use-discard-guard";

const editForm = detailsForm.safeExtend({ firstName: profileInput.shape.firstName });

export function EditProfileScreen(): ReactNode {
  const profile = useRoute(profileRoutes.own);
  // A save replaces everything, so starting from a stale copy would undo what another device changed.
  const fresh = !useOnline() || profile.isFetchedAfterMount;
  const [saved, setSaved] = useState<OwnProfile>();
  if (!saved && fresh && profile.data) setSaved(profile.data);
  if (saved) return <ProfileEditor saved={saved} />;
  const skeleton = <EditorSkeleton />;
  return (
    <Screen title={t("profiles.edit.title")} back="/me">
      <Loaded query={profile} skeleton={skeleton}>
        {() => <Loading>{skeleton}</Loading>}
      </Loaded>
    </Screen>
  );
}

function EditorSkeleton(): ReactNode {
  const tile = <Skeleton shape="field" height="auto" style={{ flex: 1, aspectRatio: 4 / 5 }} />;
  const tiles = (
    <Row>
      {tile}
      {tile}
      {tile}
    </Row>
  );
  return (
    <Column gap="lg">
      <Skeleton width="30%" height={space.xl} />
      <Column gap="sm">
        {tiles}
        {tiles}
      </Column>
      <Skeleton width="45%" height={space.xl} />
      <Skeleton shape="field" height={112} />
    </Column>
  );
}

function ProfileEditor({ saved }: { saved: OwnProfile }): ReactNode {
  const form = useZodForm(editForm, { ...detailsValues(saved), firstName: saved.firstName });
  const photos = usePhotoTiles(saved.photos);
  const { isDirty, isSubmitted, errors } = form.formState;
  const photosChanged =
    photos.tiles.map((tile) => tile.key).join() !==
    saved.photos.map((photo) => photo.handle).join();
  const leave = useDiscardGuard(isDirty || photosChanged);

  const save = useAction(profileRoutes.save, {
    onSuccess(profile) {
      updateReply(profileRoutes.own, () => profile);
      toast.done(t("profiles.edit.saved"));
      leave(() => goBack("/me"));
    },
    onError: (error) => photos.showRefusal(error) || showFormError(form, error),
  });
  const submit = form.handleSubmit(async (fields) => {
    if (photos.problem) return;
    const handles = readyPhotos(photos.tiles).map((photo) => photo.handle);
    await save.run({ body: { ...fields, birthDate: saved.birthDate, photos: handles } });
  });
  const problem = Object.keys(errors).length > 0 ? t("profiles.edit.checkFields") : photos.problem;

  return (
    <Screen
      title={t("profiles.edit.title")}
      back="/me"
      footer={
        <>
          <FieldError error={isSubmitted ? problem : undefined} />
          <Button
            label={t("common.save")}
            busy={save.busy}
            disabledReason={save.disabledReason}
            onPress={submit}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <FormSection title={t("profiles.sections.photos")}>
          <PhotoEditor photos={photos} keepMinimum />
        </FormSection>
        <DetailSections>
          <FirstNameField />
          <ListRow
            icon="cake"
            title={formatBirthDate(saved.birthDate, locale)}
            subtitle={t("profiles.birthDate.fixed")}
            trailing={<Icon name="lock" size={16} color="textMuted" />}
          />
          <CityField />
        </DetailSections>
      </FormProvider>
    </Screen>
  );
}
