import { type ReactElement, useRef } from "react";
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
  const selectedAction = useRef<(() => void) | null>(null);

  function handleClosed(): void {
    selectedAction.current?.();
    selectedAction.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onClosed={handleClosed}>
      <RowGroup>
        {items.map(({ onSelect, ...labelProps }) => (
          <MenuRow
            key={labelProps.label}
            {...labelProps}
            hasChevron={false}
            onPress={() => {
              selectedAction.current = onSelect;
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
