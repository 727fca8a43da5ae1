import { searchName } from "@orbit/contract/search-name";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { isolate, t } from "@/i18n";
import { Button } from "@/ui/button";
import { Checkbox } from "@/ui/choices";
import { Text } from "@/ui/text";
import { TextField } from "@/ui/text-field";
import { space } from "@/ui/tokens";
import { type HashedContact, keyOf } from "./hashing";

const PAGE = 30;

interface ContactPickerProps {
  contacts: HashedContact[];
  isChosen(contact: HashedContact): boolean;
  onChange(contact: HashedContact, chosen: boolean): void;
  disabled?: boolean;
}

/** A searchable checklist that draws a page at a time, however large the address book is. */
export function ContactPicker(props: ContactPickerProps): ReactNode {
  const { contacts, isChosen, onChange, disabled } = props;
  const [typed, setTyped] = useState("");
  const [shown, setShown] = useState(PAGE);
  const wanted = searchName(useDeferredValue(typed).trim());
  const index = useMemo(() => contacts.map((contact) => searchName(keyOf(contact))), [contacts]);
  const found = useMemo(
    () => contacts.filter((_, at) => index[at]?.includes(wanted)),
    [contacts, index, wanted],
  );
  return (
    <View>
      <TextField
        hideLabel
        icon="search"
        label={t("contacts.search")}
        placeholder={t("contacts.search")}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {found.slice(0, shown).map((contact) => (
        <Checkbox
          key={keyOf(contact)}
          label={contact.name}
          hint={contact.addresses.slice(0, 3).map(isolate).join(", ")}
          value={isChosen(contact)}
          disabled={disabled}
          onChange={(chosen) => onChange(contact, chosen)}
        />
      ))}
      {found.length === 0 && (
        <Text color="textMuted" centered style={{ padding: space.xl }}>
          {t("contacts.noneFound")}
        </Text>
      )}
      {found.length > shown && (
        <Button
          variant="link"
          label={t("contacts.showMore", { count: found.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}
