import type { ReactElement } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import { useSignOut } from "@/hooks/queries/useAuth";

export type SignOutSheetProps = { isVisible: boolean; onClose: () => void };

export default function SignOutSheet(
  sheetProps: SignOutSheetProps,
): ReactElement {
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      message="Your documents are removed from this phone. They stay in your account, and clients can keep signing."
      confirmLabel="Sign out"
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
    />
  );
}
