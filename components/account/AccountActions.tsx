import LogOut from "lucide-react-native/icons/log-out";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import MenuRow from "@/components/common/MenuRow";
import RowGroup from "@/components/common/RowGroup";
import SectionLabel from "@/components/common/SectionLabel";
import { useIsOnline } from "@/hooks/useIsOnline";
import DeleteAccountSheet from "./DeleteAccountSheet";
import ExportRow from "./ExportRow";
import SignOutSheet from "./SignOutSheet";

export default function AccountActions(): ReactElement {
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<"signOut" | "delete" | null>(null);
  const handleClose = (): void => setOpenSheet(null);

  return (
    <>
      <SectionLabel>Your account</SectionLabel>
      <RowGroup>
        <ExportRow description="A ZIP of your PDFs and audit trails" />
        <MenuRow
          icon={LogOut}
          label="Sign out"
          onPress={() => setOpenSheet("signOut")}
        />
        <MenuRow
          icon={Trash2}
          label="Delete account"
          isDestructive
          isDisabled={!isOnline}
          onPress={() => setOpenSheet("delete")}
        />
      </RowGroup>
      <SignOutSheet isVisible={openSheet === "signOut"} onClose={handleClose} />
      <DeleteAccountSheet
        isVisible={openSheet === "delete"}
        onClose={handleClose}
      />
    </>
  );
}
