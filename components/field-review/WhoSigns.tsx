import Plus from "lucide-react-native/icons/plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import Chip from "@/components/common/Chip";
import { colors } from "@/constants/theme";
import type { Editor } from "@/hooks/field-review/useEditor";
import {
  listSections,
  setSectionEnabled,
  setSignerEnabled,
} from "@/services/fields/participation";
import { getRoleColor } from "@/services/roles";
import ChipRow from "./ChipRow";

export type WhoSignsProps = { editor: Editor };

export default function WhoSigns({
  editor: { draft, signers, applyEdit, setOpenSheet },
}: WhoSignsProps): ReactElement {
  return (
    <ChipRow label="Who signs?">
      {signers.map((signer) => (
        <Chip
          key={signer.key}
          isCompact
          role="checkbox"
          label={signer.label}
          icon={Plus}
          color={getRoleColor(signer)}
          isSelected={signer.isEnabled}
          onPress={() =>
            applyEdit((current) =>
              setSignerEnabled(current, signer, !signer.isEnabled),
            )
          }
        />
      ))}
      {listSections(draft.fields).map(({ name, isEnabled }) => (
        <Chip
          key={name}
          isCompact
          role="checkbox"
          label={`${name} section`}
          icon={Plus}
          color={colors.text}
          isSelected={isEnabled}
          onPress={() =>
            applyEdit((current) => setSectionEnabled(current, name, !isEnabled))
          }
        />
      ))}
      <Chip
        isCompact
        label="Add signer"
        icon={UserPlus}
        onPress={() => setOpenSheet("signer")}
      />
    </ChipRow>
  );
}
