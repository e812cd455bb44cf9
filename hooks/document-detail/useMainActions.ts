import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Signature from "lucide-react-native/icons/signature";
import type { Document } from "@/api/generated/types.gen";
import type { ButtonProps } from "@/components/common/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RootNavigation } from "@/navigation/routes";
import type { NewDraftActions } from "./useNewDraftActions";

/** The buttons at the bottom of Document detail, which depend on the status. */
export function useMainActions(
  document: Document,
  newDraft: NewDraftActions,
  onDownload: () => void,
): ButtonProps[] {
  const navigation = useNavigation<RootNavigation>();
  const isDisabled = !useIsOnline();
  const documentId = document.id;

  switch (document.status) {
    case "sent":
      return document.parties
        .filter((party) => party.isAgent && party.canSign)
        .map(({ id: partyId }) => ({
          label: "Sign now",
          icon: Signature,
          isDisabled,
          onPress: () =>
            navigation.navigate("SignOnPhone", { documentId, partyId }),
        }));
    case "completed":
      return [
        {
          label: "Download sealed PDF",
          icon: Download,
          isDisabled: isDisabled || !document.sealHash,
          onPress: onDownload,
        },
      ];
    case "voided":
    case "expired":
      return [
        {
          label: "Copy to new draft",
          icon: Copy,
          isDisabled,
          isLoading: newDraft.isCreating,
          onPress: newDraft.copyToDraft,
        },
        {
          label: "Download PDF and audit trail",
          variant: "text",
          isDisabled,
          onPress: onDownload,
        },
      ];
    default:
      return [
        {
          label: "Continue draft",
          onPress: () => navigation.navigate("FieldReview", { documentId }),
        },
      ];
  }
}
