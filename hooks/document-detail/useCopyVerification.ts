import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { verifyCopy } from "@/api/endpoints/uploads";
import { getErrorMessage } from "@/api/errors";
import type { VerificationStatus } from "@/api/generated/types.gen";
import { MAX_VERIFIED_COPY_BYTES } from "@/constants/limits";
import { useDevice } from "@/hooks/useDevice";
import { usePdfPicker } from "@/hooks/usePdfPicker";
import type { LocalFile } from "@/services/device/files";
import { formatFileSize } from "@/services/uploads/packet";

const TOO_LARGE_MESSAGE = `It’s over the ${formatFileSize(MAX_VERIFIED_COPY_BYTES)} limit.`;

export type CopyVerification = {
  fileName: string | undefined;
  /** Null unless the copy is being checked. */
  uploadFraction: number | null;
  status: VerificationStatus | undefined;
  errorMessage: string | null;
  pickCopy: () => Promise<void>;
};

export function useCopyVerification(documentId: string): CopyVerification {
  const { files } = useDevice();
  const picker = usePdfPicker();
  const [copy, setCopy] = useState<LocalFile>();
  const [uploadFraction, setUploadFraction] = useState(0);
  const verification = useMutation({
    mutationFn: (uri: string) =>
      verifyCopy(files, documentId, { uri, onProgress: setUploadFraction }),
  });

  async function pickCopy(): Promise<void> {
    const [file] = await picker.pickPdfs({ allowsMultiple: false });
    if (!file) return;
    setCopy(file);
    setUploadFraction(0);
    if (file.size <= MAX_VERIFIED_COPY_BYTES) verification.mutate(file.uri);
  }

  function findErrorMessage(): string | null {
    if (picker.errorMessage) return picker.errorMessage;
    if (copy && copy.size > MAX_VERIFIED_COPY_BYTES) return TOO_LARGE_MESSAGE;
    return verification.error && getErrorMessage(verification.error);
  }

  return {
    fileName: copy?.name,
    uploadFraction: verification.isPending ? uploadFraction : null,
    // The previous result must never be shown under the new file's name.
    status:
      verification.variables === copy?.uri
        ? verification.data?.verificationStatus
        : undefined,
    errorMessage: findErrorMessage(),
    pickCopy,
  };
}
