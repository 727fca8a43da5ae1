import { contactLimits } from "@orbit/contract/api/contacts";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ProgressBar } from "@/ui/progress-bar";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { AddressBookReader } from "./use-address-book";

export function Progress({ label, value }: { label: string; value: number }): ReactNode {
  return (
    <Column gap="sm">
      <ProgressBar label={label} value={value} />
      <Text variant="label" color="textMuted" centered>
        {label}
      </Text>
    </Column>
  );
}

/** How far the reading of the address book has come, or what stopped it. */
export function ReadingStatus({ book }: { book: AddressBookReader }): ReactNode {
  const { progress, problem } = book;
  if (progress !== undefined) return <Progress label={t("contacts.reading")} value={progress} />;
  if (!problem) return null;
  const megabytes = contactLimits.fileBytes / 1024 / 1024;
  return (
    <Column role="alert">
      <Notice
        accent
        icon="circleAlert"
        title={t(`contacts.problems.${problem}.title`)}
        message={t(`contacts.problems.${problem}.message`, { megabytes })}
      >
        {problem === "denied" && (
          <Button
            small
            variant="secondary"
            label={t("contacts.openSettings")}
            onPress={() => Linking.openSettings()}
          />
        )}
      </Notice>
    </Column>
  );
}

/** Offers more contacts when iOS has shown only some. */
export function LimitedAccess(props: { book: AddressBookReader; onRead?(): void }): ReactNode {
  if (!props.book.limited) return null;
  return (
    <Notice message={t("contacts.limited")}>
      <Button
        small
        variant="secondary"
        label={t("contacts.addMore")}
        onPress={async () => (await props.book.readMore()) && props.onRead?.()}
      />
    </Notice>
  );
}
