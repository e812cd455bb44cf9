import { requestEmpty, requestJson } from "@/api/client";
import type {
  Agent,
  ExportResponse,
  SetPasswordRequest,
  UpdateAccountRequest,
} from "@/api/generated/types.gen";
import { zAgent, zExportResponse } from "@/api/generated/zod.gen";
import type { PushRegistry } from "@/services/push/pushGateway";

export function getAccount(signal: AbortSignal): Promise<Agent> {
  return requestJson(zAgent, "/account", { signal });
}

export function updateAccount(changes: UpdateAccountRequest): Promise<Agent> {
  return requestJson(zAgent, "/account", { method: "patch", json: changes });
}

export function setPassword(change: SetPasswordRequest): Promise<Agent> {
  return requestJson(zAgent, "/account/password", {
    method: "put",
    json: change,
  });
}

export const pushGateway: PushRegistry = {
  register: (token, platform) =>
    requestEmpty("/account/device-token", {
      method: "put",
      json: { token, platform },
    }),
};

export function getAccountExport(): Promise<ExportResponse> {
  return requestJson(zExportResponse, "/account/export");
}

export function deleteAccount(): Promise<void> {
  return requestEmpty("/account", { method: "delete" });
}
