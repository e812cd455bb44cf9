import Constants from "expo-constants";
import type { ReactElement } from "react";
import AccountActions from "@/components/account/AccountActions";
import AccountSkeleton from "@/components/account/AccountSkeleton";
import NotificationSection from "@/components/account/NotificationSection";
import ProfileCard from "@/components/account/ProfileCard";
import SignInSection from "@/components/account/SignInSection";
import AppText from "@/components/common/AppText";
import ErrorState from "@/components/common/ErrorState";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import TabScreenHeader from "@/components/common/TabScreenHeader";
import { useAccount } from "@/hooks/queries/useAccount";

export default function AccountScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<TabScreenHeader title="Account" />}>
      <AccountSettings />
      <AccountActions />
      <AppText variant="secondary" className="text-center">
        Curbsign {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}

function AccountSettings(): ReactElement {
  const { data: agent, error, isPaused, refetch } = useAccount();
  if (!agent) {
    return error || isPaused ? (
      <ErrorState
        title="Couldn’t load your account"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <AccountSkeleton />
    );
  }
  return (
    <>
      <OfflineBanner message="Offline — reconnect to make changes" />
      <ProfileCard agent={agent} />
      <NotificationSection agent={agent} />
      <SignInSection agent={agent} />
    </>
  );
}
