import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import Banner from "@/components/common/Banner";
import UploadProgress from "@/components/new-document/UploadProgress";
import type { CopyVerification } from "@/hooks/document-detail/useCopyVerification";

export type CopyVerificationResultProps = { verification: CopyVerification };

/** Inline rather than in a sheet, which iOS would not present while the picker is dismissing. */
export default function CopyVerificationResult({
  verification: { fileName, uploadFraction, status, errorMessage },
}: CopyVerificationResultProps): ReactElement | null {
  if (uploadFraction !== null)
    return (
      <UploadProgress
        label={`Checking ${fileName}`}
        fraction={uploadFraction}
      />
    );
  if (errorMessage)
    return (
      <Banner
        tone="warning"
        message={`The copy wasn’t checked. ${errorMessage}`}
      />
    );
  if (!status) return null;
  return status === "intact" ? (
    <Banner
      tone="success"
      icon={ShieldCheck}
      message={`Intact: “${fileName}” is exactly the PDF that was sealed.`}
    />
  ) : (
    <Banner
      tone="error"
      icon={ShieldAlert}
      message={`Altered: “${fileName}” doesn’t match this seal. It was changed, or it’s a different document.`}
    />
  );
}
