import { accountRoutes } from "@orbit/contract/api/accounts";
import { type ProfileInput, profileRoutes } from "@orbit/contract/api/profiles";
import { ApiError } from "@orbit/contract/errors";
import { type Dispatch, useEffect, useReducer, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { invalidate } from "@/data/cached-replies";
import { describeError } from "@/data/describe-error";
import { useAction } from "@/data/use-action";
import { useAccount } from "@/data/use-session";
import { toast } from "@/device/toast";
import { readyPhotos } from "@/features/photos/tiles";
import { type PhotoTiles, usePhotoTiles } from "@/features/photos/use-photo-tiles";
import { readTypedDate } from "@/features/profile/typed-date";
import { advance, type Draft, type DraftEvent, newDraft, type Step } from "./draft";

const DRAFT_KEY = "onboarding";

export interface Onboarding {
  draft: Draft;
  send: Dispatch<DraftEvent>;
  photos: PhotoTiles;
  /** Saves the name, birth date and photos with these details. A refusal reopens the step at fault. */
  save(details?: Partial<ProfileInput>): Promise<boolean>;
  finish(): Promise<void>;
  busy: boolean;
  disabledReason: string | undefined;
}

/** The draft on this device, or else a new one. Undefined while it is being read. */
export function useStoredDraft(): Draft | undefined {
  const { storage, api } = useAccount();
  const [draft, setDraft] = useState<Draft>();
  useEffect(() => {
    storage
      .get(DRAFT_KEY)
      .then(async (stored) =>
        stored ? (JSON.parse(stored) as Draft) : newDraft(await api(profileRoutes.own)),
      )
      .catch(() => newDraft())
      .then(setDraft);
  }, [storage, api]);
  return draft;
}

function stepAtFault(error: unknown): Step | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.field?.startsWith("photos")) return "photos";
  return error.code === "numberMissing" || error.field === "birthDate" ? "basics" : undefined;
}

export function useOnboarding(stored: Draft): Onboarding {
  const { storage } = useAccount();
  const [draft, send] = useReducer(advance, stored);
  const photos = usePhotoTiles(stored.photos);
  const uploaded = readyPhotos(photos.tiles);

  const kept = JSON.stringify({ ...draft, photos: uploaded });
  useEffect(() => {
    // A draft that cannot be kept costs only retyping after a reload.
    storage.set(DRAFT_KEY, kept).catch(() => {});
  }, [storage, kept]);

  function onError(error: Error): void {
    const step = stepAtFault(error);
    if (step) send({ type: "reopen", step });
    if (!photos.showRefusal(error)) toast.error(describeError(error));
  }
  const save = useAction(profileRoutes.save, { onError });
  const complete = useAction(profileRoutes.complete, {
    onError,
    onSuccess: () => Promise.all([storage.remove(DRAFT_KEY), invalidate(accountRoutes.me)]),
  });

  return {
    draft,
    send,
    photos,
    async save(details): Promise<boolean> {
      const { firstName } = draft.basics;
      const { birthDate = "" } = readTypedDate(draft.basics.birthDate, Date.now());
      const body = {
        ...details,
        firstName,
        birthDate,
        photos: uploaded.map((photo) => photo.handle),
      };
      return (await save.run({ body })) !== undefined;
    },
    finish: async () => void (await complete.run({ body: { acceptTerms: true } })),
    busy: save.busy || complete.busy,
    disabledReason: save.disabledReason,
  };
}

/** Copies a step's form into the draft as it is typed. */
export function useKeptAnswers<Values extends FieldValues, Output>(
  { subscribe }: UseFormReturn<Values, unknown, Output>,
  step: "basics" | "details" | "city",
  send: Onboarding["send"],
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => send({ type: "answer", answers: { [step]: values } }),
      }),
    [subscribe, step, send],
  );
}
