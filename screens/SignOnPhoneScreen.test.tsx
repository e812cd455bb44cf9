import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { buildDocument, buildParty } from "@/tests/builders";
import { startFakeApi } from "@/tests/fakeApi";
import { pressButton, renderApp } from "@/tests/renderApp";
import { waitForRoute } from "@/tests/waitForRoute";

const SESSION_PATH = "/documents/document-1/signing-session";
const SESSION = {
  url: "https://curbsign.test/sign/token",
  expiresAt: "2027-01-10T20:30:00Z",
};
const UNLOCK_LABEL = "Agent: hold to unlock";

async function openDetail(party = buildParty()) {
  const api = await startFakeApi();
  api.on("GET /documents/document-1", buildDocument({ parties: [party] }));
  api.on(`POST ${SESSION_PATH}`, SESSION);
  api.on(`DELETE ${SESSION_PATH}`, null);
  const { device } = await renderApp({
    api,
    route: { name: "DocumentDetail", params: { documentId: "document-1" } },
  });
  return { api, device };
}

async function startInPersonSigning() {
  const context = await openDetail();
  await pressButton("Sign on this phone: Maria Okafor");
  await pressButton("Start signing");
  await screen.findByTestId("web-view");
  return context;
}

async function unlockScreen() {
  await pressButton("Exit");
  fireEvent(screen.getByText(UNLOCK_LABEL), "longPress");
}

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

test("the signer page opens at the session's URL", async () => {
  await startInPersonSigning();
  expect(screen.getByTestId("web-view")).toHaveProp("source", {
    url: SESSION.url,
  });
});

test("going back asks for the agent instead of leaving", async () => {
  await startInPersonSigning();
  act(() => navigationRef.goBack());
  expect(screen.getByText("Hand the phone back")).toBeVisible();
  expect(getRouteName()).toBe("SignOnPhone");
});

test("a notification tap does not leave", async () => {
  const { device } = await startInPersonSigning();
  device.push.emitTap("another-document");
  expect(getRouteName()).toBe("SignOnPhone");
});

test("a shared PDF waits until the agent unlocks", async () => {
  const { device } = await startInPersonSigning();
  act(() =>
    device.incomingShare.emitShare([device.files.createLocalFile("a.pdf")]),
  );
  expect(getRouteName()).toBe("SignOnPhone");
  await unlockScreen();
  await waitForRoute("NewDocument");
});

test("unlocking returns to the document and revokes the session", async () => {
  const { api } = await startInPersonSigning();
  await unlockScreen();
  await waitForRoute("DocumentDetail");
  await waitFor(() =>
    expect(api.getRequests(`DELETE ${SESSION_PATH}`)).toHaveLength(1),
  );
});

test("a VoiceOver double tap unlocks without a long press", async () => {
  await startInPersonSigning();
  await pressButton("Exit");
  fireEvent(screen.getByText(UNLOCK_LABEL), "accessibilityTap");
  await waitFor(() => expect(getRouteName()).toBe("DocumentDetail"));
});

test("a page that fails to load can be retried without unlocking", async () => {
  const { api } = await startInPersonSigning();
  const url = "https://curbsign.test/sign/second-token";
  api.on(`POST ${SESSION_PATH}`, { ...SESSION, url });
  fireEvent(screen.getByTestId("web-view"), "error");
  await pressButton("Try again");
  expect(await screen.findByTestId("web-view")).toHaveProp("source", { url });
});

test("Sign now opens the agent's own signer page without locking", async () => {
  await openDetail(buildParty({ isAgent: true }));
  await pressButton("Sign now");
  await screen.findByTestId("web-view");
  await pressButton("Back");
  expect(getRouteName()).toBe("DocumentDetail");
});
