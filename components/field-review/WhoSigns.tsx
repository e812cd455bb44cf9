import Plus from "lucide-react-native/icons/plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import Chip from "@/components/common/Chip";
import { colors } from "@/constants/theme";
import type { Editor } from "@/hooks/field-review/useEditor";
import {
  listSections,
  type Section,
  setSectionEnabled,
  setSignerEnabled,
} from "@/services/fields/participation";
import type { Signer } from "@/services/fields/signers";
import { getRoleColor } from "@/services/roles";
import ChipRow from "./ChipRow";

const TOGGLE_PROPS = { role: "checkbox", icon: Plus, isCompact: true } as const;

export type WhoSignsProps = { editor: Editor };

export default function WhoSigns({
  editor: { draft, signers, applyEdit, setOpenSheet },
}: WhoSignsProps): ReactElement {
  const renderSigner = (signer: Signer): ReactElement => (
    <Chip
      key={signer.key}
      {...TOGGLE_PROPS}
      label={signer.label}
      color={getRoleColor(signer)}
      isSelected={signer.isEnabled}
      onPress={() =>
        applyEdit((current) =>
          setSignerEnabled(current, signer, !signer.isEnabled),
        )
      }
    />
  );
  const renderSection = ({ name, isEnabled }: Section): ReactElement => (
    <Chip
      key={name}
      {...TOGGLE_PROPS}
      label={`${name} section`}
      color={colors.text}
      isSelected={isEnabled}
      onPress={() =>
        applyEdit((current) => setSectionEnabled(current, name, !isEnabled))
      }
    />
  );

  // Witnesses and brokers come last: a form can have many, and they rarely sign.
  return (
    <ChipRow label="Who signs?">
      {signers.filter(({ role }) => role !== "other").map(renderSigner)}
      {listSections(draft.fields).map(renderSection)}
      {signers.filter(({ role }) => role === "other").map(renderSigner)}
      <Chip
        isCompact
        label="Add signer"
        icon={UserPlus}
        onPress={() => setOpenSheet("signer")}
      />
    </ChipRow>
  );
}
