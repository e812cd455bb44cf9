import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Signature from "lucide-react-native/icons/signature";
import type { Document } from "@/api/generated/types.gen";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RootNavigation } from "@/navigation/routes";
import type { NewDraftActions } from "./useNewDraftActions";

type MainAction = {
  label: string;
  icon?: LucideIcon;
  variant?: "text" | "destructiveText";
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
};

type ActionHandlers = {
  newDraft: NewDraftActions;
  onDownload: () => void;
  onVoid: () => void;
};

/** The buttons at the bottom of Document detail, which depend on the status. */
export function useMainActions(
  { id: documentId, status, parties, sealHash }: Document,
  { newDraft, onDownload, onVoid }: ActionHandlers,
): MainAction[] {
  const navigation = useNavigation<RootNavigation>();
  const isDisabled = !useIsOnline();

  switch (status) {
    case "sent": {
      const ownParty = parties.find((party) => party.isAgent && party.canSign);
      if (ownParty) {
        const params = { documentId, partyId: ownParty.id };
        return [
          {
            label: "Sign now",
            icon: Signature,
            isDisabled,
            onPress: () => navigation.navigate("SignOnPhone", params),
          },
        ];
      }
      // After a decline the agent chooses between resending, on the party, and voiding.
      return parties.some((party) => party.status === "declined")
        ? [
            {
              label: "Void document",
              variant: "destructiveText",
              isDisabled,
              onPress: onVoid,
            },
          ]
        : [];
    }
    case "completed":
      return [
        {
          label: "Download sealed PDF",
          icon: Download,
          isDisabled: isDisabled || !sealHash,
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
