import { screen } from "@testing-library/react-native";
import {
  buildAgent,
  buildDocumentList,
  buildDocumentSummary,
} from "@/tests/builders";
import { createDeviceDouble, type DeviceDouble } from "@/tests/doubles/device";
import {
  type FakeApi,
  NETWORK_FAILURE,
  startFakeApi,
  UNAUTHENTICATED,
} from "@/tests/fakeApi";
import { readPersistedCache, waitUntilPersisted } from "@/tests/queryCache";
import { openTab, pressButton, renderApp, typeText } from "@/tests/renderApp";

const OFFER = buildDocumentSummary();
const STORED_FILE_PATH = `captures/${buildAgent().id}/capture-1/page.jpg`;

let api: FakeApi;
let device: DeviceDouble;

beforeEach(async () => {
  api = await startFakeApi();
  api.on("GET /documents", buildDocumentList([OFFER]));
  api.on("POST /auth/sign-out", null);
  api.on("DELETE /account", null);
  device = createDeviceDouble();
  await device.files.writeText(STORED_FILE_PATH, "photo");
  await renderApp({ api, device });
  await waitUntilPersisted(OFFER.title);
  await openTab("Account");
});

async function signOut() {
  await pressButton("Sign out");
  await pressButton("Sign out");
}

async function signOutWithoutServer() {
  api.on("POST /auth/sign-out", NETWORK_FAILURE);
  await signOut();
}

async function deleteAccount() {
  await pressButton("Delete account");
  await typeText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete account");
}

async function expireSession() {
  api.on("GET /documents", UNAUTHENTICATED);
  await openTab("Documents");
}

test.each([
  ["signing out", signOut],
  ["signing out while the server is unreachable", signOutWithoutServer],
  ["deleting the account", deleteAccount],
])("%s leaves nothing on the phone", async (_description, endSession) => {
  await endSession();
  await screen.findByLabelText("Work email");

  expect(device.secureStore.items.size).toBe(0);
  expect(await readPersistedCache()).toBe("null");
  expect(await device.files.readText(STORED_FILE_PATH)).toBeNull();
  expect(device.push.unregister).toHaveBeenCalled();
});

test("signing out keeps another agent's unfinished capture", async () => {
  const otherAgentPath = "captures/agent-2/capture-1/page.jpg";
  await device.files.writeText(otherAgentPath, "photo");

  await signOut();
  await screen.findByLabelText("Work email");

  expect(await device.files.readText(otherAgentPath)).toBe("photo");
});

test("reconnecting after an offline sign-out invalidates the push token again", async () => {
  device.network.setOnline(false);
  await signOutWithoutServer();
  await screen.findByLabelText("Work email");
  device.push.unregister.mockClear();

  device.network.setOnline(true);

  expect(device.push.unregister).toHaveBeenCalledTimes(1);
});

test("signing out ends the session on the server", async () => {
  await signOut();
  await screen.findByLabelText("Work email");

  expect(api.getRequests("POST /auth/sign-out")[0].authorization).toBe(
    "Bearer session-token",
  );
});

test("an expired session returns to Sign-in and keeps only unfinished captures", async () => {
  await expireSession();

  expect(await screen.findByText(/^You’ve been signed out/)).toBeOnTheScreen();
  expect(await readPersistedCache()).toBe("null");
  expect(await device.files.readText(STORED_FILE_PATH)).toBe("photo");
});

test("the next account sees nothing of the previous one", async () => {
  await expireSession();
  await typeText("Work email", "lee@summit.example");
  api.on("POST /auth/password", { token: "next-token" });
  api.on(
    "GET /account",
    buildAgent({ id: "agent-2", email: "lee@summit.example" }),
  );
  api.on("GET /documents", NETWORK_FAILURE);

  await pressButton("Use password");
  await typeText("Password", "open house 48");
  await pressButton("Sign in");

  expect(await screen.findByText("Couldn’t load documents")).toBeOnTheScreen();
  await waitUntilPersisted("lee@summit.example");
  expect(await readPersistedCache()).not.toContain(OFFER.title);
});
