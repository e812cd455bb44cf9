import { isRunningInExpoGo, registerRootComponent } from "expo";
import { Platform } from "react-native";
import App from "@/App";
import { setApiBaseUrl } from "@/api/client";
import type { DeviceServices } from "@/services/device/deviceServices";
import { getDevServerUrl } from "./serverUrl";

/** `require` evaluates only one module: some Expo modules throw on import in a browser. */
function loadDeviceServices(): DeviceServices {
  if (Platform.OS === "web")
    return require("./fakes/deviceServices").browserDeviceServices;
  if (Platform.OS === "android" && isRunningInExpoGo())
    return require("./androidExpoGo").androidExpoGoDeviceServices;
  return require("@/services/device/expo/deviceServices").expoDeviceServices;
}

const device = loadDeviceServices();

setApiBaseUrl(getDevServerUrl());
registerRootComponent(() => <App device={device} />);
