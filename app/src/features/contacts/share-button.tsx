import { type ReactNode, useState } from "react";
import { useOfflineReason } from "@/data/use-online";
import { contactSource } from "@/device/contacts";
import { t } from "@/i18n";
import { Button, type ButtonProps } from "@/ui/button";
import { LimitedAccess, ReadingStatus } from "./reading-status";
import { ReviewSheet } from "./review-sheet";
import type { AddressBookReader } from "./use-address-book";

interface ShareButtonProps extends Pick<ButtonProps, "variant"> {
  book: AddressBookReader;
  /** Whether this device's source has been shared before. */
  again: boolean;
}

/** Reads the address book, and opens it for review. */
export function ShareButton({ book, again, variant }: ShareButtonProps): ReactNode {
  const [reviewing, setReviewing] = useState(false);
  return (
    <>
      <ReadingStatus book={book} />
      <LimitedAccess book={book} onRead={() => setReviewing(true)} />
      <Button
        variant={variant}
        icon={again ? "refreshCw" : contactSource === "file" ? "fileUp" : "bookUser"}
        label={t(again ? "contacts.resync" : "contacts.share")}
        busy={book.progress !== undefined}
        disabledReason={useOfflineReason()}
        onPress={async () => setReviewing(await book.read())}
      />
      {reviewing && book.contacts && (
        <ReviewSheet contacts={book.contacts} onClose={() => setReviewing(false)} />
      )}
    </>
  );
}
