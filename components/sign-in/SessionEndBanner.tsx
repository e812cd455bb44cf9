import type { ReactElement } from "react";
import Banner, { type BannerProps } from "@/components/common/Banner";
import { type SessionEndReason, useSession } from "@/hooks/useSession";

const BANNERS: Partial<Record<SessionEndReason, BannerProps>> = {
  expired: {
    tone: "info",
    message:
      "You’ve been signed out. Sign in again to pick up where you left off.",
  },
  accountDeleted: {
    tone: "success",
    message: "Your account has been deleted.",
  },
};

export default function SessionEndBanner(): ReactElement | null {
  const { state } = useSession();
  const banner =
    state.status === "signedOut" && state.endReason && BANNERS[state.endReason];
  return banner ? <Banner {...banner} /> : null;
}
