import type { ReactElement } from "react";
import Banner from "@/components/common/Banner";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import { useUnsavedDraftCount } from "@/hooks/autosave/useUnsavedDraftCount";
import { usePendingCaptures } from "@/hooks/capture/usePendingCaptures";
import { useSignOut } from "@/hooks/queries/useAuth";
import { formatCount } from "@/services/formatCount";

export type SignOutSheetProps = { isVisible: boolean; onClose: () => void };

export default function SignOutSheet(
  sheetProps: SignOutSheetProps,
): ReactElement {
  const signOut = useSignOut();
  const captureCount = usePendingCaptures().length;
  const unsavedDraftCount = useUnsavedDraftCount(sheetProps.isVisible);
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      message="Your documents are removed from this phone. They stay in your account, and clients can keep signing."
      confirmLabel="Sign out"
      isLoading={signOut.isPending}
      isDestructive={captureCount > 0 || unsavedDraftCount > 0}
      onConfirm={signOut.mutate}
    >
      {captureCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(captureCount, "photographed form")} in Drafts will be deleted. Finish uploading first to keep your photos.`}
        />
      )}
      {unsavedDraftCount > 0 && (
        <Banner
          tone="warning"
          message={`Unsaved changes in ${formatCount(unsavedDraftCount, "draft")} will be deleted. To save them, get online and reopen the fields or parties you edited.`}
        />
      )}
    </ConfirmSheet>
  );
}
