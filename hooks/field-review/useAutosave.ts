import type { FieldList } from "@/api/generated/types.gen";
import { useSaveFields } from "@/hooks/queries/useFields";
import { type Autosave, useSaveQueue } from "@/hooks/useSaveQueue";
import { type Draft, removeBlankMarkups } from "@/services/fields/draft";

/** Only the first render's `onSaved` is used. */
export function useAutosave(
  documentId: string,
  onSaved: (fieldList: FieldList) => void,
): Autosave<Draft> {
  const { mutateAsync: saveFields } = useSaveFields(documentId);
  return useSaveQueue((draft: Draft) =>
    saveFields(removeBlankMarkups(draft)).then(onSaved),
  );
}
