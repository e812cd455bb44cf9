import {
  queryOptions,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import {
  deleteAccount,
  getAccount,
  getAccountExport,
  setPassword,
  updateAccount,
} from "@/api/endpoints/account";
import type {
  Agent,
  SetPasswordRequest,
  UpdateAccountRequest,
} from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { useRemoveAccountFromPhone } from "@/hooks/account/useRemoveAccountFromPhone";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/queryPersister";
import { replaceQueryData } from "@/lib/replaceQueryData";
import { useShareDownload } from "./useDownloads";

export const ACCOUNT_QUERY_OPTIONS = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: queryKeys.account,
  queryFn: ({ signal }) => getAccount(signal),
});

export function useAccount(): UseQueryResult<Agent> {
  return useQuery(ACCOUNT_QUERY_OPTIONS);
}

export function useUpdateAccount(): UseMutationResult<
  Agent,
  Error,
  UpdateAccountRequest
> {
  return useAccountMutation(updateAccount);
}

export function useSetPassword(): UseMutationResult<
  Agent,
  Error,
  SetPasswordRequest
> {
  return useAccountMutation(setPassword);
}

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { mutateAsync: shareDownload } = useShareDownload();
  return useMutation({
    mutationFn: async () => {
      const { url, fileName } = await getAccountExport();
      await shareDownload({ url, fileName, mimeType: "application/zip" });
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const removeAccountFromPhone = useRemoveAccountFromPhone();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => removeAccountFromPhone("accountDeleted"),
  });
}

function useAccountMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Agent>,
): UseMutationResult<Agent, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (agent) =>
      replaceQueryData(queryClient, queryKeys.account, agent),
  });
}
