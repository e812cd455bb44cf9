import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { Agent } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import ErrorBanner from "@/components/common/ErrorBanner";
import FormTextField from "@/components/common/FormTextField";
import { useUpdateAccount } from "@/hooks/queries/useAccount";
import { profileSchema } from "@/services/account/forms";

export type ProfileSheetProps = {
  agent: Agent;
  isVisible: boolean;
  title?: string;
  submitLabel?: string;
  onClose: () => void;
  /** Called after a successful save, once the sheet is dismissed. */
  onSaved?: () => void;
};

/** The form outlives the sheet, so closing it by accident loses no typed text. */
export default function ProfileSheet({
  agent,
  isVisible,
  title = "Your details",
  submitLabel = "Save",
  onClose,
  onSaved,
}: ProfileSheetProps): ReactElement {
  const update = useUpdateAccount();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileSchema),
    values: {
      name: agent.name ?? "",
      brokerage: agent.brokerage ?? "",
      phone: agent.phone ?? "",
    },
  });
  const handleSave = handleSubmit((profile) =>
    update.mutate(profile, { onSuccess: onClose }),
  );

  function handleClosed(): void {
    if (update.isSuccess) onSaved?.();
    update.reset();
  }

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={handleClosed}
      footer={
        <>
          <ErrorBanner error={update.error} className="mb-2" />
          <Button
            label={submitLabel}
            isLoading={update.isPending}
            onPress={handleSave}
          />
        </>
      }
    >
      <AppText color="muted">
        Clients see these in every email you send.
      </AppText>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoFocus={agent.name === null}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("brokerage")}
      />
      <FormTextField
        control={control}
        name="brokerage"
        label="Brokerage (optional)"
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
      />
    </BottomSheet>
  );
}
