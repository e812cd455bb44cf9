import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import type { Contact } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import { useContacts } from "@/hooks/queries/useContacts";

export type ContactSuggestionsProps = {
  search: string;
  /** The addresses that are already on the document. */
  excludedEmails: string[];
  onSelect: (contact: Contact) => void;
};

export default function ContactSuggestions({
  search,
  excludedEmails,
  onSelect,
}: ContactSuggestionsProps): ReactElement | null {
  const contacts = useContacts(search).filter(
    ({ email }) => !excludedEmails.includes(email),
  );
  if (contacts.length === 0) return null;

  return (
    <View className="-mx-4 -mt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {contacts.map((contact) => (
          <Pressable
            key={contact.email}
            role="button"
            aria-label={`Use ${contact.name}, ${contact.email}`}
            onPress={() => onSelect(contact)}
            className="min-h-12 max-w-64 justify-center rounded-xl bg-accentTint px-3 py-1 active:opacity-60"
          >
            <AppText variant="label" color="accent" numberOfLines={1}>
              {contact.name}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {contact.email}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
