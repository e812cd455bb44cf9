import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "./AppText";
import IconTile from "./IconTile";

export type RowLabelProps = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

/** The icon and text of a `MenuRow` or a `ToggleRow`. */
export default function RowLabel({
  label,
  description,
  icon,
  isDestructive = false,
  isDisabled = false,
}: RowLabelProps): ReactElement {
  const iconTone = isDestructive ? "error" : "accent";
  const labelColor = isDestructive ? "error" : "text";
  return (
    <View className="min-h-14 flex-1 flex-row items-center gap-3 py-3">
      {icon && (
        <IconTile
          icon={icon}
          tone={isDisabled ? "muted" : iconTone}
          size="small"
        />
      )}
      <View className="flex-1">
        <AppText variant="strong" color={isDisabled ? "muted" : labelColor}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary">{description}</AppText>
        ) : null}
      </View>
    </View>
  );
}
