import { screen, waitFor } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { createDeviceDouble, type DeviceDouble } from "@/tests/doubles/device";
import { type FakeApi, startFakeApi } from "@/tests/fakeApi";
import { openTab, pressButton, renderApp } from "@/tests/renderApp";

const DETAIL_ROUTE = {
  name: "DocumentDetail",
  params: { documentId: "document-1" },
} as const;

let api: FakeApi;
let device: DeviceDouble;

beforeEach(async () => {
  api = await startFakeApi();
  device = createDeviceDouble();
});

function getRoutes() {
  return navigationRef.getRootState()?.routes;
}

test("a tap opens the document once", async () => {
  await renderApp({ api, device });

  device.push.emitTap("document-1");
  device.push.emitTap("document-1");

  expect(getRoutes()).toMatchObject([{ name: "Tabs" }, DETAIL_ROUTE]);
});

test("a tap closes a sheet that would cover the document", async () => {
  await renderApp({ api, device });
  await openTab("Account");
  await pressButton("Sign out");
  await screen.findByText("Sign out?");

  device.push.emitTap("document-1");

  await waitFor(() =>
    expect(screen.queryAllByText("Sign out?").length).toBe(0),
  );
});

test("a tap that launches the app opens the document above the list", async () => {
  device.push.emitTap("document-1");

  await renderApp({ api, device });

  await waitFor(() =>
    expect(getRoutes()).toMatchObject([{ name: "Tabs" }, DETAIL_ROUTE]),
  );
});

test("notifications are neither shown nor opened while a client signs on the phone", async () => {
  const route = {
    name: "SignOnPhone",
    params: { documentId: "document-1", partyId: "party-1" },
  } as const;
  await renderApp({ api, device, route });

  device.push.emitTap("document-2");

  const shouldShow = device.push.setForegroundFilter.mock.lastCall?.[0];
  expect(shouldShow?.()).toBe(false);
  expect(navigationRef.getCurrentRoute()?.name).toBe("SignOnPhone");
});

test("the phone's token moves to whoever signs in, without a permission prompt", async () => {
  device.push.getPermission.mockResolvedValue("granted");

  await renderApp({ api, device });

  await waitFor(() =>
    expect(api.getRequests("PUT /account/device-token")).toHaveLength(1),
  );
  expect(device.push.requestPermission).not.toHaveBeenCalled();
});
