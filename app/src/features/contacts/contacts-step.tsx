import { contactRoutes } from "@orbit/contract/api/contacts";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { useIsMutating } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { usePages } from "@/data/use-pages";
import { useRoute } from "@/data/use-route";
import { FindabilityChoice } from "@/features/privacy/findability-choice";
import { HiddenRows } from "@/features/privacy/hidden-rows";
import { HideSheet } from "@/features/privacy/hide-sheet";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Divider, ListRow } from "@/ui/list";
import { Column } from "@/ui/stack";
import { Explanation, SharedSources } from "./explanation";
import { ShareButton } from "./share-button";
import { useAddressBook } from "./use-address-book";

/** Onboarding's contacts step. Every choice here is saved before anyone can see the profile. */
export function ContactsStep({ onDone }: { onDone(): unknown }): ReactNode {
  const sources = useRoute(contactRoutes.summary).data?.sources ?? [];
  const hides = usePages(privacyRoutes.hides);
  const book = useAddressBook();
  const saving = useIsMutating() > 0;
  const [hiding, setHiding] = useState(false);
  const shared = sources.length > 0;
  return (
    <Column gap="lg">
      {shared ? <SharedSources sources={sources} /> : <Explanation />}
      <ShareButton book={book} again={shared} variant={shared ? "secondary" : "primary"} />
      <Divider />
      <FindabilityChoice />
      <Divider />
      <Column gap="xs">
        <ListRow
          icon="eyeOff"
          title={t("privacy.hide.title")}
          subtitle={t("privacy.hide.summary")}
          onPress={() => setHiding(true)}
        />
        <HiddenRows hides={hides} />
      </Column>
      {/* Not pinned, so that nobody joins without passing the privacy choices. */}
      <Button
        variant={shared ? "primary" : "secondary"}
        label={t(shared ? "common.continue" : "contacts.step.skip")}
        disabled={saving}
        onPress={onDone}
      />
      {hiding && <HideSheet book={book} onClose={() => setHiding(false)} />}
    </Column>
  );
}
