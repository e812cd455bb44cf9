import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import type { Party } from "@/api/generated/types.gen";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import ErrorBanner from "@/components/common/ErrorBanner";
import RowGroup from "@/components/common/RowGroup";
import RowLabel from "@/components/common/RowLabel";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import { getFirstName } from "@/services/names";

export type HandoverIntroProps = {
  party: Party;
  documentTitle: string;
  isStarting: boolean;
  error: unknown;
  onStart: () => void;
};

export default function HandoverIntro({
  party,
  documentTitle,
  isStarting,
  error,
  onStart,
}: HandoverIntroProps): ReactElement {
  const firstName = getFirstName(party.name);
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label="Start signing" isLoading={isStarting} onPress={onStart} />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Sign on this phone" subtitle={documentTitle} />
      }
      footer={footer}
    >
      <EmptyState
        icon={Smartphone}
        title={`Hand your phone to ${firstName}`}
        message={`Tap Start signing first. ${firstName} then has 30 minutes to read and sign.`}
      />
      <RowGroup>
        <RowLabel
          icon={Lock}
          label="Only this document shows"
          description="Until you take your phone back"
        />
        <RowLabel
          icon={ScrollText}
          label="Recorded as signed in person"
          description="In the audit trail and on the certificate"
        />
        <RowLabel
          icon={Mail}
          label={`${firstName} gets a confirmation`}
          description={party.email}
        />
      </RowGroup>
    </Screen>
  );
}
