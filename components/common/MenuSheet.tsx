import type { ReactElement } from "react";
import { useAfterClose } from "@/hooks/useAfterClose";
import BottomSheet, { type BottomSheetProps } from "./BottomSheet";
import MenuRow from "./MenuRow";
import RowGroup from "./RowGroup";
import type { RowLabelProps } from "./RowLabel";

export type MenuItem = RowLabelProps & {
  /** Runs after the sheet is dismissed, so it may present another modal. */
  onSelect: () => void;
};

export type MenuSheetProps = Pick<
  BottomSheetProps,
  "isVisible" | "title" | "onClose"
> & { items: MenuItem[] };

export default function MenuSheet({
  items,
  ...sheetProps
}: MenuSheetProps): ReactElement {
  const { closeThenRun, handleClosed } = useAfterClose(sheetProps.onClose);

  return (
    <BottomSheet {...sheetProps} onClosed={handleClosed}>
      <RowGroup>
        {items.map(({ onSelect, ...labelProps }) => (
          <MenuRow
            key={labelProps.label}
            {...labelProps}
            hasChevron={false}
            onPress={() => closeThenRun(onSelect)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
