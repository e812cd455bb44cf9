import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import IconButton from "@/components/common/IconButton";
import RowGroup from "@/components/common/RowGroup";
import TextField from "@/components/common/TextField";
import { MAX_COPY_RECIPIENT_COUNT } from "@/constants/limits";
import type { Sheet } from "@/hooks/useSheet";
import { emailAddressSchema } from "@/services/emailAddress";
import { EMAIL_INPUT_PROPS } from "./contactInputProps";
import DomainHint from "./DomainHint";

export type CopyRecipientsSheetProps = Sheet["props"] & {
  emails: string[];
  onChange: (emails: string[]) => void;
};

export default function CopyRecipientsSheet({
  emails,
  onChange,
  isVisible,
  onClose,
}: CopyRecipientsSheetProps): ReactElement {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function handleChangeText(value: string): void {
    setText(value);
    setError(undefined);
  }

  /** Returns whether the input is now empty. */
  function addTypedAddress(): boolean {
    if (text.trim() === "") return true;
    const result = emailAddressSchema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return false;
    onChange([...new Set([...emails, result.data])]);
    setText("");
    return true;
  }

  function handleDismiss(): void {
    addTypedAddress();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Send a copy to"
      footer={
        <Button label="Done" onPress={() => addTypedAddress() && onClose()} />
      }
      onClose={handleDismiss}
    >
      <AppText color="muted">
        Up to {MAX_COPY_RECIPIENT_COUNT} people, such as your brokerage or a
        lawyer. They get the sealed PDF and sign nothing.
      </AppText>
      {emails.length < MAX_COPY_RECIPIENT_COUNT && (
        <TextField
          {...EMAIL_INPUT_PROPS}
          autoFocus={emails.length === 0}
          value={text}
          error={error}
          submitBehavior="submit"
          onChangeText={handleChangeText}
          onSubmitEditing={addTypedAddress}
          accessory={
            <IconButton
              icon={Plus}
              label="Add address"
              variant="plain"
              onPress={addTypedAddress}
            />
          }
        />
      )}
      <DomainHint email={text} onAccept={handleChangeText} />
      {emails.length > 0 && (
        <RowGroup>
          {emails.map((email) => (
            <View key={email} className="-mr-4 flex-row items-center py-1">
              <AppText className="flex-1">{email}</AppText>
              <IconButton
                icon={X}
                label={`Remove ${email}`}
                variant="plain"
                onPress={() =>
                  onChange(emails.filter((other) => other !== email))
                }
              />
            </View>
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
