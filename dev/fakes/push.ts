import type { Push, PushPermission } from "@/services/device/push";

/** Set this localStorage item to "denied" to preview a refused permission. */
const PERMISSION_KEY = "pushPermission";

/** `dispatchEvent(new CustomEvent("notificationTap", { detail: documentId }))` simulates a tap. */
const TAP_EVENT = "notificationTap";

async function getPermission(): Promise<PushPermission> {
  return localStorage.getItem(PERMISSION_KEY) === "denied"
    ? "denied"
    : "granted";
}

/** The dev server records the pushes for this token on its mailbox page. */
export const browserPush: Push = {
  getPermission,
  requestPermission: getPermission,
  getDeviceToken: async () => ({ token: "browser-preview", platform: "ios" }),
  unregister: async () => {},
  setForegroundFilter: () => {},
  subscribeToTaps(listener) {
    const handleTap = (event: Event): void =>
      listener((event as CustomEvent<string>).detail);
    window.addEventListener(TAP_EVENT, handleTap);
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },
};
