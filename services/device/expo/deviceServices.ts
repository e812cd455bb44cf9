import { openSettings } from "expo-linking";
import type { DeviceServices } from "../deviceServices";
import { expoHaptics } from "./haptics";
import { expoMediaServices } from "./media";
import { expoNetwork } from "./network";
import { expoPush } from "./push";
import { expoSecureStore } from "./secureStore";
import { ExpoWebView } from "./webView";

export const expoDeviceServices: DeviceServices = {
  ...expoMediaServices,
  haptics: expoHaptics,
  network: expoNetwork,
  push: expoPush,
  secureStore: expoSecureStore,
  settings: { openSettings },
  WebView: ExpoWebView,
};
