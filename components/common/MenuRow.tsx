import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { colors } from "@/constants/theme";
import RowLabel, { type RowLabelProps } from "./RowLabel";

export type MenuRowProps = RowLabelProps & {
  onPress: () => void;
  hasChevron?: boolean;
  isLoading?: boolean;
};

export default function MenuRow({
  onPress,
  hasChevron = true,
  isLoading = false,
  ...labelProps
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={labelProps.isDisabled || isLoading}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <RowLabel {...labelProps} />
      {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      {hasChevron && !isLoading && (
        <ChevronRight size={20} color={colors.muted} />
      )}
    </Pressable>
  );
}
