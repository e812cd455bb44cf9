import LogOut from "lucide-react-native/icons/log-out";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import MenuRow from "@/components/common/MenuRow";
import RowGroup from "@/components/common/RowGroup";
import SectionLabel from "@/components/common/SectionLabel";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import DeleteAccountSheet from "./DeleteAccountSheet";
import ExportRow from "./ExportRow";
import SignOutSheet from "./SignOutSheet";

export default function AccountActions(): ReactElement {
  const isOnline = useIsOnline();
  const signOutSheet = useSheet();
  const deleteSheet = useSheet();

  return (
    <>
      <SectionLabel>Your account</SectionLabel>
      <RowGroup>
        <ExportRow description="A ZIP of your PDFs and audit trails" />
        <MenuRow icon={LogOut} label="Sign out" onPress={signOutSheet.open} />
        <MenuRow
          icon={Trash2}
          label="Delete account"
          isDestructive
          isDisabled={!isOnline}
          onPress={deleteSheet.open}
        />
      </RowGroup>
      <SignOutSheet {...signOutSheet.props} />
      <DeleteAccountSheet {...deleteSheet.props} />
    </>
  );
}
