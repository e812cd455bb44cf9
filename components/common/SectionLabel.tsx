import type { ReactElement } from "react";
import AppText from "./AppText";

export type SectionLabelProps = { children: string };

/** Its margins assume a parent with a gap of 12, as in `Screen` and `BottomSheet`. */
export default function SectionLabel({
  children,
}: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      color="muted"
      className="-mb-1 mt-1 uppercase tracking-[0.5px]"
    >
      {children}
    </AppText>
  );
}
