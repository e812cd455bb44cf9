import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { Document } from "@/api/generated/types.gen";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import ErrorBanner from "@/components/common/ErrorBanner";
import { useRenameDocument } from "@/hooks/queries/useDocumentActions";
import type { Sheet } from "@/hooks/useSheet";
import { titleFormSchema } from "@/services/uploads/title";
import TitleField from "./TitleField";

export type RenameSheetProps = Sheet["props"] & { document: Document };

export default function RenameSheet({
  document,
  ...sheetProps
}: RenameSheetProps): ReactElement {
  const rename = useRenameDocument(document.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleFormSchema),
    values: { title: document.title },
  });
  const handleSave = handleSubmit(({ title }) =>
    rename.mutate(title, { onSuccess: sheetProps.onClose }),
  );

  return (
    <BottomSheet
      {...sheetProps}
      title="Rename"
      footer={
        <Button
          label="Save"
          isLoading={rename.isPending}
          onPress={handleSave}
        />
      }
      onClosed={rename.reset}
    >
      <TitleField
        control={control}
        autoFocus
        onSubmitEditing={() => handleSave()}
      />
      <ErrorBanner error={rename.error} />
    </BottomSheet>
  );
}
