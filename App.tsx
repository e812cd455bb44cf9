import "./global.css";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "@/components/app/ErrorBoundary";
import QueryProvider from "@/components/app/QueryProvider";
import SessionProvider from "@/components/app/SessionProvider";
import ToastProvider from "@/components/app/ToastProvider";
import { fontFamilies } from "@/constants/theme";
import { DeviceContext } from "@/hooks/useDevice";
import RootNavigator from "@/navigation/RootNavigator";
import type { DeviceServices } from "@/services/device/deviceServices";

const FONT_ASSETS = {
  [fontFamilies.regular]: require("./assets/fonts/Inter-Regular.ttf"),
  [fontFamilies.medium]: require("./assets/fonts/Inter-Medium.ttf"),
  [fontFamilies.semibold]: require("./assets/fonts/Inter-SemiBold.ttf"),
  [fontFamilies.bold]: require("./assets/fonts/Inter-Bold.ttf"),
};

void SplashScreen.preventAutoHideAsync();

export type AppProps = { device: DeviceServices };

export default function App({ device }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary onError={SplashScreen.hide}>
            <DeviceContext value={device}>
              <SessionProvider>
                <QueryProvider>
                  <ToastProvider>
                    <RootNavigator onReady={SplashScreen.hide} />
                  </ToastProvider>
                </QueryProvider>
              </SessionProvider>
            </DeviceContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
