import { act } from "@testing-library/react-native";
import { View } from "react-native";
import type { DeviceServices } from "@/services/device/deviceServices";
import type { PushPermission } from "@/services/device/push";
import { createMediaDoubles } from "./media";

function createSecureStoreDouble() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    deleteItem: async (key: string) => void items.delete(key),
  };
}

function createNetworkDouble() {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      for (const listener of listeners) act(() => listener(value));
    },
  };
}

function createPushDouble() {
  let tapListener: ((documentId: string) => void) | null = null;
  const pendingDocumentIds: string[] = [];
  return {
    getPermission: jest.fn(async (): Promise<PushPermission> => "undetermined"),
    requestPermission: jest.fn(async (): Promise<PushPermission> => "granted"),
    getDeviceToken: jest.fn(async () => ({
      token: "device-token",
      platform: "ios" as const,
    })),
    unregister: jest.fn(async () => {}),
    setForegroundFilter: jest.fn<void, [() => boolean]>(),
    subscribeToTaps(listener: (documentId: string) => void) {
      tapListener = listener;
      for (const documentId of pendingDocumentIds.splice(0))
        listener(documentId);
      return () => {
        tapListener = null;
      };
    },
    emitTap(documentId: string) {
      if (tapListener) act(() => tapListener?.(documentId));
      else pendingDocumentIds.push(documentId);
    },
  };
}

export type DeviceDouble = ReturnType<typeof createDeviceDouble>;

export function createDeviceDouble() {
  return {
    ...createMediaDoubles(),
    haptics: {
      playLight: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
    },
    network: createNetworkDouble(),
    push: createPushDouble(),
    secureStore: createSecureStoreDouble(),
    settings: { openSettings: jest.fn(async () => {}) },
    WebView: (props: object) => <View {...props} testID="web-view" />,
  } satisfies DeviceServices;
}
