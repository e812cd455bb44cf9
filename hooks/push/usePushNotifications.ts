import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAccount, useUpdateAccount } from "@/hooks/queries/useAccount";
import { usePushRegistration } from "@/hooks/queries/usePushRegistration";
import { useDevice } from "@/hooks/useDevice";
import {
  isDocumentDetailOpen,
  isSigningOnPhone,
} from "@/navigation/navigationRef";

/** Mounted once for a signed-in agent. */
export function usePushNotifications(): void {
  useRevokedPermissionSync();
  useNotificationTaps();
}

function useRevokedPermissionSync(): void {
  const { data: registration } = usePushRegistration();
  const { data: agent } = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const isRevoked = registration === "denied" && agent?.pushEnabled;

  useEffect(() => {
    if (isRevoked) updateAccount({ pushEnabled: false });
  }, [isRevoked, updateAccount]);
}

function useNotificationTaps(): void {
  const { push } = useDevice();
  const navigation = useNavigation();

  useEffect(() => {
    push.setForegroundFilter(() => !isSigningOnPhone());
    const unsubscribe = push.subscribeToTaps((documentId) => {
      if (isSigningOnPhone() || isDocumentDetailOpen(documentId)) return;
      navigation.dispatch(StackActions.push("DocumentDetail", { documentId }));
    });
    return () => {
      unsubscribe();
      push.setForegroundFilter(() => false);
    };
  }, [push, navigation]);
}
