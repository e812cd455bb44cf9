import type { Push, PushPermission } from "@/services/device/push";
import type { PushRegistry } from "./pushGateway";

export type PushRegistration =
  "registered" | "unsupported" | Exclude<PushPermission, "granted">;

/** Registers this phone for the signed-in agent, if `permission` allows it. */
export async function registerDevice(
  permission: PushPermission,
  push: Push,
  registry: PushRegistry,
): Promise<PushRegistration> {
  if (permission !== "granted") return permission;
  const device = await push.getDeviceToken().catch(() => null);
  if (!device) return "unsupported";
  await registry.register(device.token, device.platform);
  return "registered";
}
