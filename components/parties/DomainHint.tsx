import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import AppText from "@/components/common/AppText";
import { colors } from "@/constants/theme";
import { suggestEmailCorrection } from "@/services/parties/domainHint";

export type DomainHintProps = {
  email: string;
  onAccept: (email: string) => void;
};

/** Renders nothing unless the domain of `email` looks mistyped. */
export default function DomainHint({
  email,
  onAccept,
}: DomainHintProps): ReactElement | null {
  const correction = suggestEmailCorrection(email);
  if (!correction) return null;
  return (
    <Pressable
      role="button"
      onPress={() => onAccept(correction)}
      className="-my-3 min-h-12 flex-row items-center gap-1.5 active:opacity-60"
    >
      <Lightbulb size={16} color={colors.warning} />
      <AppText
        variant="label"
        weight="regular"
        color="warning"
        className="flex-1"
      >
        Did you mean{" "}
        <AppText variant="label" color="warning">
          {correction}
        </AppText>
        ?
      </AppText>
    </Pressable>
  );
}
