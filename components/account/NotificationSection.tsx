import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import type { Agent } from "@/api/generated/types.gen";
import Banner from "@/components/common/Banner";
import ErrorBanner from "@/components/common/ErrorBanner";
import RowGroup from "@/components/common/RowGroup";
import SectionLabel from "@/components/common/SectionLabel";
import ToggleRow from "@/components/common/ToggleRow";
import {
  usePushRegistration,
  useSetPushEnabled,
} from "@/hooks/queries/usePushRegistration";
import { useDevice } from "@/hooks/useDevice";
import { useIsOnline } from "@/hooks/useIsOnline";

export type NotificationSectionProps = { agent: Agent };

export default function NotificationSection({
  agent,
}: NotificationSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>Updates</SectionLabel>
      {agent.isPushAvailable ? (
        <NotificationToggle isEnabled={agent.pushEnabled} />
      ) : (
        <Banner
          icon={BellOff}
          message="Notifications aren’t set up on this server. You still get every sealed PDF by email."
        />
      )}
    </>
  );
}

function NotificationToggle({
  isEnabled,
}: {
  isEnabled: boolean;
}): ReactElement {
  const { settings } = useDevice();
  const isOnline = useIsOnline();
  const change = useSetPushEnabled();
  // Until this phone has been checked, the account's setting is shown as it is.
  const { data: registration = "registered" } = usePushRegistration();
  // Android reports a first refusal as "undetermined" again, so the request's own result takes precedence.
  const problem =
    registration === "registered" ? null : (change.data ?? registration);

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon={Bell}
          label="Notifications"
          description="When someone signs or declines"
          isOn={change.isPending ? change.variables : isEnabled && !problem}
          isDisabled={!isOnline}
          onChange={(isOn) => {
            if (!change.isPending) change.mutate(isOn);
          }}
        />
      </RowGroup>
      {problem === "denied" && (
        <Banner
          tone="warning"
          icon={BellOff}
          message="Notifications are off for Curbsign in your phone’s settings."
          action={{ label: "Settings", onPress: settings.openSettings }}
        />
      )}
      {problem === "unsupported" && (
        <Banner
          tone="warning"
          icon={BellOff}
          message="This phone can’t receive notifications right now. You still get every sealed PDF by email."
        />
      )}
      <ErrorBanner error={change.error} />
    </>
  );
}
