import {
  type FetchQueryOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import {
  findFreeSpace,
  getFields,
  replaceFields,
} from "@/api/endpoints/fields";
import type {
  FieldList,
  FreeSpaceRequest,
  FreeSpaceResponse,
  SaveFieldsRequest,
} from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { replaceQueryData } from "@/lib/replaceQueryData";

export function getFieldsQueryOptions(
  documentId: string,
): FetchQueryOptions<FieldList> {
  return {
    queryKey: queryKeys.fields(documentId),
    queryFn: ({ signal }) => getFields(documentId, signal),
  };
}

export function useFields(
  documentId: string,
  options?: Pick<UseQueryOptions<FieldList>, "enabled" | "staleTime">,
): UseQueryResult<FieldList> {
  return useQuery({ ...getFieldsQueryOptions(documentId), ...options });
}

/** Replaces all of the fields, and the markups if given. */
export function useSaveFields(
  documentId: string,
): UseMutationResult<FieldList, Error, SaveFieldsRequest> {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.fields(documentId);
  return useMutation({
    mutationFn: (changes) => replaceFields(documentId, changes),
    // Every keystroke saves, and a retained mutation holds two copies of the fields.
    gcTime: 0,
    onSuccess: (fieldList) =>
      replaceQueryData(queryClient, queryKey, fieldList),
  });
}

export function useFindFreeSpace(
  documentId: string,
): UseMutationResult<FreeSpaceResponse, Error, FreeSpaceRequest> {
  return useMutation({
    mutationFn: (request) => findFreeSpace(documentId, request),
  });
}
