import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { DocumentStatus, Party } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Banner from "@/components/common/Banner";
import StatusChip from "@/components/common/StatusChip";
import PartySummary from "@/components/parties/PartySummary";
import { colors, type Tone } from "@/constants/theme";
import {
  listPartyActions,
  type PartyAction,
  summarizePartyStatus,
} from "@/services/document-detail/partyStatus";
import { formatRole } from "@/services/roles";

const STATUS_ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: Check,
  warning: Eye,
  error: TriangleAlert,
};

const ACTIONS: Record<PartyAction, { label: string; icon: LucideIcon }> = {
  remind: { label: "Remind", icon: BellRing },
  resend: { label: "Resend link", icon: Send },
  fixEmail: { label: "Fix email", icon: Pencil },
  editDetails: { label: "Edit details", icon: Pencil },
  signInPerson: { label: "Sign on this phone", icon: Smartphone },
};

export type PartyRowProps = {
  party: Party;
  documentStatus: DocumentStatus;
  now: Date;
  isDisabled: boolean;
  onAction: (action: PartyAction) => void;
};

function findProblem(
  party: Party,
  documentStatus: DocumentStatus,
): string | null {
  if (party.declineReason) return `“${party.declineReason}”`;
  if (party.mailState !== "failed") return null;
  if (documentStatus === "completed")
    return "The sealed PDF didn’t reach this address. Download it and send it to them yourself.";
  return documentStatus === "sent"
    ? "Their mail server refused this address. Check it for a typo."
    : null;
}

export default function PartyRow({
  party,
  documentStatus,
  now,
  isDisabled,
  onAction,
}: PartyRowProps): ReactElement {
  const { label, tone, detail } = summarizePartyStatus(
    party,
    documentStatus,
    now,
  );
  const problem = findProblem(party, documentStatus);
  const actions = documentStatus === "sent" ? listPartyActions(party) : [];
  const actionColor = isDisabled ? "muted" : "accent";

  return (
    <View className="gap-3 py-4">
      <PartySummary
        party={party}
        details={[
          [formatRole(party), detail].filter(Boolean).join(" · "),
          party.email,
        ]}
        chip={
          <StatusChip label={label} tone={tone} icon={STATUS_ICONS[tone]} />
        }
      />
      {problem && <Banner tone="error" message={problem} />}
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {actions.map((action) => {
            const { label: actionLabel, icon: Icon } = ACTIONS[action];
            return (
              <Pressable
                key={action}
                role="button"
                aria-label={`${actionLabel}: ${party.name}`}
                disabled={isDisabled}
                onPress={() => onAction(action)}
                className={`min-h-12 max-w-full grow items-center justify-center rounded-xl bg-screen px-2 py-2 active:opacity-60 ${actions.length > 2 ? "gap-1" : "flex-row gap-1.5"}`}
              >
                <Icon size={18} color={colors[actionColor]} />
                <AppText
                  variant="secondary"
                  weight="semibold"
                  color={actionColor}
                  className="shrink"
                >
                  {actionLabel}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      )}
    </View>
  );
}
