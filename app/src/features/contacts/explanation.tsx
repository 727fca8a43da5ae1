import type { ContactSummary } from "@orbit/contract/api/contacts";
import type { ReactNode } from "react";
import { View } from "react-native";
import { contactSource } from "@/device/contacts";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/dates";
import { Icon } from "@/ui/icon";
import { ListRow, ListSection } from "@/ui/list";

/** What sharing contacts does, and on the web where to get them from. */
export function Explanation(): ReactNode {
  return (
    <View>
      <ListRow
        icon="lock"
        title={t("contacts.hashed.title")}
        subtitle={t("contacts.hashed.message")}
      />
      <ListRow
        icon="bellOff"
        title={t("contacts.silent.title")}
        subtitle={t("contacts.silent.message")}
      />
      {contactSource === "file" && (
        <ListRow
          icon="fileText"
          title={t("contacts.file.title")}
          subtitle={t("contacts.file.message")}
        />
      )}
    </View>
  );
}

export function SharedSources({ sources }: Pick<ContactSummary, "sources">): ReactNode {
  if (sources.length === 0) return null;
  return (
    <ListSection title={t("contacts.sharedTitle")}>
      {sources.map(({ source, count, sharedAt }) => (
        <ListRow
          key={source}
          leading={<Icon name="circleCheck" size={22} color="accent" />}
          title={t("contacts.count", { count })}
          subtitle={t(`contacts.sources.${source}`, { date: formatDate(sharedAt) })}
        />
      ))}
    </ListSection>
  );
}
