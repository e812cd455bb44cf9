import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import App from "@/App";
import { setApiBaseUrl } from "@/api/client";
import type { DeviceServices } from "@/services/device/deviceServices";
import { getDevServerUrl } from "./serverUrl";

// `require` evaluates only one side: some Expo modules throw on import in a browser.
const device: DeviceServices =
  Platform.OS === "web"
    ? require("./fakes/deviceServices").browserDeviceServices
    : require("@/services/device/expo/deviceServices").expoDeviceServices;

setApiBaseUrl(getDevServerUrl());
registerRootComponent(() => <App device={device} />);
