import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { pushGateway } from "@/api/endpoints/account";
import { queryKeys } from "@/constants/queryKeys";
import { useDevice } from "@/hooks/useDevice";
import {
  type PushRegistration,
  registerDevice,
} from "@/services/push/registerDevice";
import { useUpdateAccount } from "./useAccount";

/** Runs again whenever the app returns to the foreground, since the permission and the token can change. */
export function usePushRegistration(): UseQueryResult<PushRegistration> {
  const { push } = useDevice();
  return useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: async () =>
      registerDevice(await push.getPermission(), push, pushGateway),
    refetchOnMount: false,
  });
}

/** Enabling resolves to the registration, and saves the setting only if it is "registered". */
export function useSetPushEnabled(): UseMutationResult<
  PushRegistration | null,
  Error,
  boolean
> {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const { mutateAsync: updateAccount } = useUpdateAccount();

  async function enablePush(): Promise<PushRegistration> {
    const isGranted = (await push.requestPermission()) === "granted";
    const registration = await registerDevice(
      isGranted ? "granted" : "denied",
      push,
      pushGateway,
    );
    queryClient.setQueryData(queryKeys.pushRegistration, registration);
    if (registration === "registered")
      await updateAccount({ pushEnabled: true });
    return registration;
  }

  async function disablePush(): Promise<null> {
    await updateAccount({ pushEnabled: false });
    return null;
  }

  return useMutation({
    mutationFn: (isEnabled) => (isEnabled ? enablePush() : disablePush()),
  });
}
