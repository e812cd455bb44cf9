import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { shadows } from "@/constants/theme";

export type RowGroupProps = { children: ReactNode };

/** A card that draws a divider between its rows. */
export default function RowGroup({ children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-2xl bg-card px-4" style={shadows.card}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          className={index > 0 ? "border-t border-mutedTint" : ""}
        >
          {row}
        </View>
      ))}
    </View>
  );
}
