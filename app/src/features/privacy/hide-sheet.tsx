import { type ReactNode, useState } from "react";
import { describeError } from "@/data/describe-error";
import { useOfflineReason } from "@/data/use-online";
import { toast } from "@/device/toast";
import { ContactPicker } from "@/features/contacts/contact-picker";
import { type HashedContact, hashSaved, keyOf } from "@/features/contacts/hashing";
import { LimitedAccess, ReadingStatus } from "@/features/contacts/reading-status";
import type { AddressBookReader } from "@/features/contacts/use-address-book";
import { useHashing } from "@/features/contacts/use-hashing";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/dialog";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { TextField } from "@/ui/text-field";
import { useHide } from "./use-hide";

interface HideSheetProps {
  book: AddressBookReader;
  onClose(): void;
}

export function HideSheet({ book, onClose }: HideSheetProps): ReactNode {
  const hashing = useHashing();
  const hide = useHide();
  const offline = useOfflineReason();
  const [typed, setTyped] = useState("");
  const [chosen, setChosen] = useState<HashedContact[]>([]);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  function choose(contact: HashedContact, wanted: boolean): void {
    setChosen((all) =>
      wanted ? [...all, contact] : all.filter((other) => keyOf(other) !== keyOf(contact)),
    );
  }

  async function submit(): Promise<void> {
    if (busy) return;
    setBusy(true);
    try {
      // Named by how it was read, so that a number taken for another country's can be noticed.
      const one = hashSaved({ name: "", phones: [typed], emails: [typed] }, await hashing());
      if (!one && (typed.trim() || chosen.length === 0))
        return setError(t("privacy.hide.unreadable"));
      const people = one ? [...chosen, { ...one, name: one.addresses.join(", ") }] : chosen;
      await hide(people, (person) => choose(person, false));
      toast.done(t("privacy.hide.done", { count: people.length }));
      onClose();
    } catch (failure) {
      setError(describeError(failure));
    } finally {
      setBusy(false);
    }
  }

  const count = chosen.length + (typed.trim() ? 1 : 0);

  async function close(): Promise<void> {
    const question = {
      title: t("privacy.hide.discard.title"),
      message: t("privacy.hide.discard.message"),
      confirmLabel: t("privacy.hide.discard.confirm"),
    };
    if (count === 0 || (await confirm(question))) onClose();
  }

  return (
    <Sheet open guarded={count > 0} title={t("privacy.hide.title")} onClose={close}>
      <Text color="textMuted">{t("privacy.hide.message")}</Text>
      <TextField
        label={t("privacy.hide.field")}
        hint={t("privacy.hide.hint")}
        error={error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button
        label={count > 0 ? t("privacy.hide.submit", { count }) : t("privacy.hide.label")}
        busy={busy}
        disabledReason={offline}
        onPress={submit}
      />
      <ReadingStatus book={book} />
      <LimitedAccess book={book} />
      {book.contacts ? (
        <ContactPicker
          contacts={book.contacts}
          isChosen={(contact) => chosen.some((other) => keyOf(other) === keyOf(contact))}
          onChange={choose}
          disabled={busy}
        />
      ) : (
        <Button
          variant="secondary"
          icon="bookUser"
          label={t("privacy.hide.fromContacts")}
          busy={book.progress !== undefined}
          disabled={Boolean(offline)}
          onPress={book.read}
        />
      )}
    </Sheet>
  );
}
