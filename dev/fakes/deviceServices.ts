import type { DeviceServices } from "@/services/device/deviceServices";
import { expoNetwork } from "@/services/device/expo/network";
import { browserMediaServices } from "./media";
import { browserPush } from "./push";
import { browserSecureStore } from "./secureStore";
import { BrowserWebView } from "./webView";

export const browserDeviceServices: DeviceServices = {
  ...browserMediaServices,
  haptics: { playLight() {}, playSuccess() {}, playError() {} },
  // expo-network follows the browser's online and offline events.
  network: expoNetwork,
  push: browserPush,
  secureStore: browserSecureStore,
  settings: {
    openSettings: async () =>
      window.alert("On a phone, this opens the system settings."),
  },
  WebView: BrowserWebView,
};
