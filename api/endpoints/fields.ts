import { requestJson } from "@/api/client";
import type {
  FieldList,
  FreeSpaceRequest,
  FreeSpaceResponse,
  SaveFieldsRequest,
} from "@/api/generated/types.gen";
import { zFieldList, zFreeSpaceResponse } from "@/api/generated/zod.gen";

export function getFields(
  documentId: string,
  signal: AbortSignal,
): Promise<FieldList> {
  return requestJson(zFieldList, `/documents/${documentId}/fields`, { signal });
}

export function replaceFields(
  documentId: string,
  json: SaveFieldsRequest,
): Promise<FieldList> {
  return requestJson(zFieldList, `/documents/${documentId}/fields`, {
    method: "put",
    json,
  });
}

export function findFreeSpace(
  documentId: string,
  json: FreeSpaceRequest,
): Promise<FreeSpaceResponse> {
  return requestJson(
    zFreeSpaceResponse,
    `/documents/${documentId}/free-space`,
    { method: "post", json },
  );
}
