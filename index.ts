import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import App from "@/App";
import { setApiBaseUrl } from "@/api/client";
import { expoDeviceServices } from "@/services/device/expo/deviceServices";

setApiBaseUrl(Constants.expoConfig?.extra?.apiBaseUrl);
registerRootComponent(() => createElement(App, { device: expoDeviceServices }));
