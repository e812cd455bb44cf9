import type { PushPlatform } from "@/services/device/push";

/** Push delivery without a vendor. The server implements it as its `PushGateway` trait. */
interface PushGateway {
  register(token: string, platform: PushPlatform): Promise<void>;
  send(agentId: string, title: string, body: string): Promise<void>;
}

/** The part that the API exposes to a phone: only the server sends. */
export type PushRegistry = Pick<PushGateway, "register">;
