import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useIsOnline } from "@/hooks/useIsOnline";
import Banner from "./Banner";

export type OfflineBannerProps = { message?: string; className?: string };

/** Renders nothing while the device is online. */
export default function OfflineBanner({
  message = "Offline — showing saved data",
  className,
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={message}
      className={className}
    />
  );
}
