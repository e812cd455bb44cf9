import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import type { Party } from "@/api/generated/types.gen";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import FormTextField from "@/components/common/FormTextField";
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
} from "@/components/parties/contactInputProps";
import DomainHint from "@/components/parties/DomainHint";
import { useResendLink } from "@/hooks/queries/useDocumentActions";
import type { Sheet } from "@/hooks/useSheet";
import { useToast } from "@/hooks/useToast";
import { emailAddressSchema } from "@/services/emailAddress";

const correctionSchema = z.object({
  name: z.string().trim().min(1, "Enter their name."),
  email: emailAddressSchema,
});

const RESEND_TEXT = {
  title: "Resend link",
  message:
    "They get a new link that lasts 14 days. Their earlier links stop working.",
  confirmLabel: "Send new link",
};
const CORRECTION_TEXT = {
  title: "Edit details",
  message: "Nothing is sent now. They get their link when it’s their turn.",
  confirmLabel: "Save",
};

export type ResendSheetProps = Sheet["props"] & {
  documentId: string;
  party: Party;
};

export default function ResendSheet({
  documentId,
  party,
  ...sheetProps
}: ResendSheetProps): ReactElement {
  const showToast = useToast();
  const resend = useResendLink(documentId);
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(correctionSchema),
    values: { name: party.name, email: party.email },
  });
  const typedEmail = useWatch({ control, name: "email" });
  const isInvited = party.mailState !== null;

  const handleConfirm = handleSubmit((contact) =>
    resend.mutate(
      { partyId: party.id, ...contact },
      {
        onSuccess: () => {
          sheetProps.onClose();
          showToast({
            message: isInvited
              ? `New link on its way to ${contact.email}`
              : "Details saved",
          });
        },
      },
    ),
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      {...(isInvited ? RESEND_TEXT : CORRECTION_TEXT)}
      isLoading={resend.isPending}
      error={resend.error}
      onConfirm={handleConfirm}
      onClosed={resend.reset}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormTextField {...EMAIL_INPUT_PROPS} control={control} name="email" />
      <DomainHint
        email={typedEmail}
        onAccept={(email) => setValue("email", email)}
      />
    </ConfirmSheet>
  );
}
