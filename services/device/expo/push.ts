import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import * as z from "zod";
import { NOTIFICATION_CHANNEL_ID } from "@/constants/notifications";
import type { Push, PushPermission } from "../push";

/** iOS never answers a token request while APNs is unreachable. */
const TOKEN_TIMEOUT_MS = 15_000;

const payloadSchema = z.object({ documentId: z.uuid() });

export const expoPush: Push = {
  async getPermission() {
    return mapPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return mapPermission(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    await createAndroidChannel();
    const { data } = await new Promise<Notifications.DevicePushToken>(
      (resolve, reject) => {
        const timer = setTimeout(
          () =>
            reject(new Error(`No device token after ${TOKEN_TIMEOUT_MS} ms`)),
          TOKEN_TIMEOUT_MS,
        );
        Notifications.getDevicePushTokenAsync()
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      },
    );
    return { token: data, platform: Platform.OS === "ios" ? "ios" : "android" };
  },

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  setForegroundFilter(shouldShow) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: shouldShow(),
        shouldShowList: shouldShow(),
        shouldPlaySound: shouldShow(),
        shouldSetBadge: false,
      }),
    });
  },

  subscribeToTaps(listener) {
    function handleResponse(
      response: Notifications.NotificationResponse | null,
    ): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const documentId = getDocumentId(response.notification.request);
      if (documentId) listener(documentId);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Android puts a push's custom data in `content.data`; iOS leaves it in the trigger's APNs payload. */
function getDocumentId({
  content,
  trigger,
}: Notifications.NotificationRequest): string | undefined {
  const apnsPayload =
    trigger && "payload" in trigger ? trigger.payload : undefined;
  return payloadSchema.safeParse({ ...apnsPayload, ...content.data }).data
    ?.documentId;
}

function mapPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: "Signing updates",
    importance: Notifications.AndroidImportance.HIGH,
  });
}
