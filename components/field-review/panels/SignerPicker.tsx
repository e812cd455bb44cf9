import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useRef } from "react";
import { type ScrollView, View } from "react-native";
import Chip from "@/components/common/Chip";
import ChipRow from "@/components/field-review/ChipRow";
import { colors } from "@/constants/theme";
import type { Editor } from "@/hooks/field-review/useEditor";
import type { DraftField } from "@/services/fields/draft";
import { assignFields } from "@/services/fields/edits";
import {
  type Assignment,
  isSameSigner,
  listAssignableSigners,
  UNASSIGNED,
} from "@/services/fields/signers";
import { getRoleColor } from "@/services/roles";

/** The selected chip scrolls to at most this far from the left edge. */
const MAX_SELECTED_CHIP_X = 200;

export type SignerPickerProps = { editor: Editor; fields: DraftField[] };

export default function SignerPicker({
  editor,
  fields,
}: SignerPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isAssignedTo = (signer: Assignment): boolean =>
    fields.every((field) => isSameSigner(field, signer));

  function handleSelect(signer: Assignment): void {
    const ids = fields.map(({ id }) => id);
    editor.applyEdit((draft) => assignFields(draft, ids, signer));
  }

  function revealChip(x: number): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(x - MAX_SELECTED_CHIP_X, 0),
    });
  }

  return (
    <ChipRow
      scrollViewRef={scrollViewRef}
      label={fields.length === 1 ? "Who fills it in" : "Who fills them in"}
    >
      {listAssignableSigners(editor.signers).map((signer) => (
        <View
          key={signer.key}
          onLayout={({ nativeEvent }) => {
            if (isAssignedTo(signer)) revealChip(nativeEvent.layout.x);
          }}
        >
          <Chip
            role="radio"
            label={signer.label}
            color={getRoleColor(signer)}
            icon={signer.isEnabled ? undefined : Plus}
            isSelected={isAssignedTo(signer)}
            onPress={() => handleSelect(signer)}
          />
        </View>
      ))}
      <Chip
        role="radio"
        label="No signer"
        color={colors.muted}
        isSelected={isAssignedTo(UNASSIGNED)}
        onPress={() => handleSelect(UNASSIGNED)}
      />
    </ChipRow>
  );
}
