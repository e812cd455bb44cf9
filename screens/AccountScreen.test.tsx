import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Agent } from "@/api/generated/types.gen";
import { buildAgent } from "@/tests/builders";
import { createDeviceDouble, type DeviceDouble } from "@/tests/doubles/device";
import {
  buildErrorResponse,
  type FakeApi,
  NETWORK_FAILURE,
  startFakeApi,
} from "@/tests/fakeApi";
import { openTab, pressButton, renderApp, typeText } from "@/tests/renderApp";

let api: FakeApi;
let device: DeviceDouble;

beforeEach(async () => {
  api = await startFakeApi();
  device = createDeviceDouble();
});

async function openAccount(overrides: Partial<Agent> = {}) {
  const agent = buildAgent(overrides);
  api.on("GET /account", agent);
  api.on("PATCH /account", ({ body }) => Object.assign(agent, body));
  await renderApp({ api, device });
  await openTab("Account");
  await screen.findByText(agent.email);
  return agent;
}

describe("details", () => {
  test("shows the saved name, brokerage and phone", async () => {
    const agent = await openAccount({ name: null });

    await pressButton("Edit your details");
    await typeText("Full name", " Dana Reyes ");
    await typeText("Brokerage (optional)", "Harbour Realty");
    await typeText("Phone (optional)", "(555) 010-0142");
    await pressButton("Save");

    expect(await screen.findByText("Harbour Realty")).toBeOnTheScreen();
    expect(agent).toMatchObject({
      name: "Dana Reyes",
      phone: "(555) 010-0142",
    });
  });

  test("a failed save is shown and keeps the typed text", async () => {
    await openAccount();
    api.on("PATCH /account", NETWORK_FAILURE);

    await pressButton("Edit your details");
    await typeText("Brokerage (optional)", "Harbour Realty");
    await pressButton("Save");

    expect(await screen.findByText(/^Can’t reach Curbsign/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Harbour Realty")).toBeOnTheScreen();
  });
});

describe("password", () => {
  test("once one is set, the row offers to change it", async () => {
    await openAccount();
    api.on("PUT /account/password", buildAgent({ hasPassword: true }));

    await pressButton("Set a password");
    await typeText("New password", "open house 48");
    await pressButton("Save password");

    expect(await screen.findByText("Change password")).toBeOnTheScreen();
  });

  test("a short one is refused", async () => {
    await openAccount();

    await pressButton("Set a password");
    await typeText("New password", "123456789");
    await pressButton("Save password");

    expect(
      await screen.findByText("Use at least 10 characters."),
    ).toBeOnTheScreen();
  });

  test("a wrong current password shows the server's message", async () => {
    await openAccount({ hasPassword: true });
    api.on("PUT /account/password", ({ body }) =>
      buildErrorResponse(403, {
        code: "wrong_password",
        message: `Not ${body.currentPassword}.`,
      }),
    );

    await pressButton("Change password");
    await typeText("Current password", "a guess");
    await typeText("New password", "open house 48");
    await pressButton("Save password");

    expect(await screen.findByText("Not a guess.")).toBeOnTheScreen();
  });
});

describe("notifications", () => {
  async function pressToggle({ checked }: { checked: boolean }) {
    fireEvent.press(await screen.findByRole("switch", { checked }));
  }

  test("turning them on registers the phone and saves the setting", async () => {
    const agent = await openAccount();

    await pressToggle({ checked: false });

    await waitFor(() => expect(agent.pushEnabled).toBe(true));
    expect(api.getRequests("PUT /account/device-token")[0].body).toEqual({
      token: "device-token",
      platform: "ios",
    });
  });

  test("turning them off saves the setting", async () => {
    device.push.getPermission.mockResolvedValue("granted");
    const agent = await openAccount({ pushEnabled: true });

    await pressToggle({ checked: true });

    await waitFor(() => expect(agent.pushEnabled).toBe(false));
  });

  test("a refused permission turns the toggle off and points to the settings", async () => {
    device.push.requestPermission.mockResolvedValue("denied");
    await openAccount();

    await pressToggle({ checked: false });
    await pressButton("Settings");

    expect(
      await screen.findByRole("switch", { checked: false }),
    ).toBeOnTheScreen();
    expect(device.settings.openSettings).toHaveBeenCalled();
  });

  test("a permission revoked in the settings turns the setting off", async () => {
    device.push.getPermission.mockResolvedValue("denied");

    const agent = await openAccount({ pushEnabled: true });

    await waitFor(() => expect(agent.pushEnabled).toBe(false));
    expect(screen.getByText(/in your phone’s settings/)).toBeOnTheScreen();
  });

  test("a phone without a token turns the toggle off with a hint", async () => {
    device.push.getDeviceToken.mockRejectedValue(new Error("no push service"));
    await openAccount();

    await pressToggle({ checked: false });

    expect(
      await screen.findByText(/^This phone can’t receive notifications/),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole("switch", { checked: false }),
    ).toBeOnTheScreen();
  });

  test("a server without a relay shows an explanation instead of the toggle", async () => {
    await openAccount({ isPushAvailable: false });

    expect(screen.getByText(/^Notifications aren’t set up/)).toBeOnTheScreen();
    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });
});

test("Export everything downloads the ZIP and opens the share sheet", async () => {
  await openAccount();
  const downloadFile = jest
    .spyOn(device.files, "downloadFile")
    .mockResolvedValue("file:///export.zip");
  api.on("GET /account/export", {
    url: `${api.url}/files/export`,
    fileName: "Curbsign.zip",
  });

  await pressButton("Export everything");

  await waitFor(() =>
    expect(device.share.shareFile).toHaveBeenCalledWith(
      "file:///export.zip",
      "application/zip",
    ),
  );
  expect(downloadFile).toHaveBeenCalledWith(
    `${api.url}/files/export`,
    "Curbsign.zip",
  );
});

test("offline, signing out is the only action", async () => {
  await openAccount();

  device.network.setOnline(false);

  for (const name of [
    "Edit your details",
    "Set a password",
    "Export everything",
    "Delete account",
  ]) {
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
  expect(screen.getByRole("button", { name: "Sign out" })).toBeEnabled();
});

describe("deletion", () => {
  test("is disabled until DELETE is typed", async () => {
    await openAccount();
    await pressButton("Delete account");

    await typeText("Type DELETE to confirm", "DELET");

    expect(
      screen.getAllByRole("button", { name: "Delete account" }).at(-1),
    ).toBeDisabled();
  });

  test("a failure is shown and keeps the session", async () => {
    await openAccount();
    api.on("DELETE /account", NETWORK_FAILURE);

    await pressButton("Delete account");
    await typeText("Type DELETE to confirm", "DELETE ");
    await pressButton("Delete account");

    expect(await screen.findByText(/^Can’t reach Curbsign/)).toBeOnTheScreen();
    expect(device.secureStore.items.size).toBe(1);
  });
});
