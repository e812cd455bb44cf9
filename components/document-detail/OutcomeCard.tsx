import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";
import type { Tone } from "@/constants/theme";

export type OutcomeCardProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
};

export default function OutcomeCard({
  icon,
  tone,
  title,
  message,
}: OutcomeCardProps): ReactElement {
  return (
    <Card className="items-center">
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText
        variant="label"
        weight="regular"
        color="muted"
        className="mt-1 w-full text-center"
      >
        {message}
      </AppText>
    </Card>
  );
}
