import { useQueryClient } from "@tanstack/react-query";
import { type PdfUpload, uploadPdf } from "@/api/endpoints/uploads";
import type { Document } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { useDevice } from "@/hooks/useDevice";
import { cacheDocument } from "./useDocuments";

/** Not a mutation, because each caller tracks the state of several uploads. */
export function useUploadPdf(): (upload: PdfUpload) => Promise<Document> {
  const { files } = useDevice();
  const queryClient = useQueryClient();

  return async (upload) => {
    const document = await uploadPdf(files, upload);
    await cacheDocument(queryClient, document);
    for (const getKey of [queryKeys.pages, queryKeys.fields]) {
      void queryClient.invalidateQueries({ queryKey: getKey(document.id) });
    }
    return document;
  };
}
