import { contactRoutes } from "@orbit/contract/api/contacts";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { type ReactNode, useEffect, useState } from "react";
import { invalidate } from "@/data/cached-replies";
import { describeError } from "@/data/describe-error";
import { useOfflineReason } from "@/data/use-online";
import { useAccount } from "@/data/use-session";
import { contactSource } from "@/device/contacts";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FieldError } from "@/ui/field-error";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { ContactPicker } from "./contact-picker";
import type { HashedContact } from "./hashing";
import { Progress } from "./reading-status";
import { syncHashes } from "./sync";

/** Hashes that the member left out, kept so that a later sync leaves them out too. */
const LEFT_OUT = "contacts.leftOut";

interface ReviewSheetProps {
  contacts: HashedContact[];
  onClose(): void;
}

/** The last look before anything is sent. */
export function ReviewSheet({ contacts, onClose }: ReviewSheetProps): ReactNode {
  const { api, storage } = useAccount();
  const offline = useOfflineReason();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>();
  const [progress, setProgress] = useState<number>();
  const [error, setError] = useState<string>();
  useEffect(() => {
    void storage.get(LEFT_OUT).then((saved) => setLeftOut(new Set(JSON.parse(saved ?? "[]"))));
  }, [storage]);
  if (!leftOut) return null;

  const isShared = (hash: string): boolean => !leftOut.has(hash);
  const isChosen = (contact: HashedContact): boolean => contact.hashes.some(isShared);
  const count = contacts.filter(isChosen).length;
  const busy = progress !== undefined;

  function choose({ hashes }: HashedContact, chosen: boolean): void {
    const others = [...(leftOut ?? [])].filter((hash) => !hashes.includes(hash));
    setLeftOut(new Set(chosen ? others : [...others, ...hashes]));
  }

  async function share(): Promise<void> {
    setError(undefined);
    setProgress(0);
    try {
      await storage.set(LEFT_OUT, JSON.stringify([...(leftOut ?? [])]));
      const hashes = contacts.flatMap((contact) => contact.hashes).filter(isShared);
      await syncHashes(api, contactSource, hashes, setProgress);
      toast.done(t("contacts.shared", { count }));
      onClose();
    } catch (failure) {
      setError(`${describeError(failure)} ${t("contacts.nothingLost")}`);
    }
    setProgress(undefined);
    await invalidate(contactRoutes.summary, orbitRoutes.list);
  }

  return (
    <Sheet open guarded={busy} title={t("contacts.review.title")} onClose={() => busy || onClose()}>
      <Text color="textMuted">{t("contacts.review.message")}</Text>
      <Button
        label={t("contacts.review.share", { count })}
        busy={busy}
        disabledReason={offline}
        onPress={share}
      />
      {busy && <Progress label={t("contacts.sending")} value={progress} />}
      <FieldError error={error} />
      <ContactPicker contacts={contacts} isChosen={isChosen} onChange={choose} disabled={busy} />
    </Sheet>
  );
}
