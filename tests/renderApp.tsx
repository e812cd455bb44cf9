import { CommonActions } from "@react-navigation/native";
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import App from "@/App";
import { setApiBaseUrl } from "@/api/client";
import { queryPersister } from "@/lib/queryPersister";
import { navigationRef } from "@/navigation/navigationRef";
import type { RootStackParamList, TabParamList } from "@/navigation/routes";
import { SESSION_TOKEN_KEY } from "@/services/device/secureStore";
import { createDeviceDouble, type DeviceDouble } from "./doubles/device";
import type { FakeApi } from "./fakeApi";

type RenderAppOptions = {
  api: FakeApi;
  device?: DeviceDouble;
  isSignedIn?: boolean;
  /** Opened on top of the tabs. */
  route?: { name: keyof RootStackParamList; params?: object };
};

// Cancels the previous test's throttled write, which would otherwise arrive during this one.
beforeEach(() => queryPersister.removeClient());

/** Renders the whole app. To simulate a restart, call `screen.unmount()` and pass the same `device`. */
export async function renderApp({
  api,
  device = createDeviceDouble(),
  isSignedIn = true,
  route,
}: RenderAppOptions) {
  setApiBaseUrl(api.url);
  if (isSignedIn)
    await device.secureStore.setItem(SESSION_TOKEN_KEY, "session-token");
  render(<App device={device} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    const action = CommonActions.navigate(route.name, route.params);
    await act(async () => navigationRef.dispatch(action));
  }
  return { device };
}

/** Waits for an enabled button. Of several with one name it presses the last, as in an open sheet. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", {
    name,
    disabled: false,
  });
  await act(async () => fireEvent.press(buttons[buttons.length - 1]));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openTab(name: keyof TabParamList) {
  const tab = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(tab));
}
