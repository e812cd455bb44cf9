import type { LucideIcon } from "lucide-react-native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Ban from "lucide-react-native/icons/ban";
import BellRing from "lucide-react-native/icons/bell-ring";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import FilePlus from "lucide-react-native/icons/file-plus";
import Hourglass from "lucide-react-native/icons/hourglass";
import Send from "lucide-react-native/icons/send";
import Signature from "lucide-react-native/icons/signature";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { AuditEvent, AuditEventType } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import SectionLabel from "@/components/common/SectionLabel";
import { colors, type Tone } from "@/constants/theme";
import { describeAuditEvent } from "@/services/document-detail/auditEvents";
import { formatDateTime } from "@/services/documents/time";

const EVENT_STYLES: Record<AuditEventType, { icon: LucideIcon; tone?: Tone }> =
  {
    created: { icon: FilePlus },
    sent: { icon: Send },
    viewed: { icon: Eye },
    signed: { icon: Signature, tone: "success" },
    completed: { icon: BadgeCheck, tone: "success" },
    declined: { icon: X, tone: "error" },
    voided: { icon: Ban },
    expired: { icon: Hourglass, tone: "warning" },
    link_resent: { icon: Send },
    reminder_sent: { icon: BellRing },
    downloaded: { icon: Download },
  };

type EventRowProps = { event: AuditEvent; now: Date; isLast: boolean };

function EventRow({ event, now, isLast }: EventRowProps): ReactElement {
  const { icon: Icon, tone = "muted" } = EVENT_STYLES[event.type];
  const { title, detail } = describeAuditEvent(event);
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          className="h-7 w-7 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[`${tone}Tint`] }}
        >
          <Icon size={15} color={colors[tone]} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-mutedTint" />}
      </View>
      <View className={`flex-1 pt-0.5 ${isLast ? "" : "pb-4"}`}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="secondary" color="text">
            {detail}
          </AppText>
        ) : null}
        <AppText variant="secondary">
          {[formatDateTime(event.at, now), event.ip]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
      </View>
    </View>
  );
}

export type AuditTrailProps = {
  /** Oldest first. They are shown newest first. */
  events: AuditEvent[];
  now: Date;
};

export default function AuditTrail({
  events,
  now,
}: AuditTrailProps): ReactElement {
  return (
    <>
      <SectionLabel>Audit trail</SectionLabel>
      <Card role="list">
        {[...events].reverse().map((event) => (
          <EventRow
            key={event.id}
            event={event}
            now={now}
            isLast={event === events[0]}
          />
        ))}
      </Card>
    </>
  );
}
