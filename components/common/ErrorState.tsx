import CloudAlert from "lucide-react-native/icons/cloud-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { getErrorMessage } from "@/api/errors";
import { useIsOnline } from "@/hooks/useIsOnline";
import Button from "./Button";
import EmptyState from "./EmptyState";

export type ErrorStateProps = {
  title: string;
  error: unknown;
  onRetry: () => void;
};

/** For a query without data that has failed, or is paused because the device is offline. */
export default function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="You’re offline"
        message="This isn’t saved on your phone. It will load as soon as you’re back online."
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="error"
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
