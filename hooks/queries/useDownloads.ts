import {
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import { getDownload, verifyDocument } from "@/api/endpoints/downloads";
import { NetworkError } from "@/api/errors";
import type { Download, Verification } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { useDevice } from "@/hooks/useDevice";
import type { SharedMimeType } from "@/services/device/share";

export type RemoteFile = {
  url: string;
  fileName: string;
  mimeType: SharedMimeType;
};

/** Downloads a signed URL and opens the share sheet with the file. */
export function useShareDownload(): UseMutationResult<void, Error, RemoteFile> {
  const { files, share } = useDevice();
  return useMutation({
    mutationFn: async ({ url, fileName, mimeType }) => {
      const uri = await files
        .downloadFile(url, fileName)
        .catch((cause: unknown) => {
          throw new NetworkError(cause);
        });
      await share.shareFile(uri, mimeType);
    },
  });
}

/** Both requests recompute the seal's hash, which updates the document's verification status. */
function useVerifyingMutation<Result>(
  documentId: string,
  request: (documentId: string) => Promise<Result>,
): UseMutationResult<Result, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => request(documentId),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: queryKeys.document(documentId),
      }),
  });
}

export function useRequestDownload(
  documentId: string,
): UseMutationResult<Download, Error, void> {
  return useVerifyingMutation(documentId, getDownload);
}

export function useVerifyDocument(
  documentId: string,
): UseMutationResult<Verification, Error, void> {
  return useVerifyingMutation(documentId, verifyDocument);
}
