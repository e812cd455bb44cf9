import { screen, waitFor } from "@testing-library/react-native";
import { queryPersister } from "@/lib/queryPersister";
import { buildAgent, buildParty } from "@/tests/builders";
import { createDeviceDouble, type DeviceDouble } from "@/tests/doubles/device";
import { BUYER_1, SELLER_1 } from "@/tests/draftBuilders";
import { NETWORK_FAILURE } from "@/tests/fakeApi";
import {
  DOCUMENT_PATH,
  type DraftApi,
  openFieldReview,
  pressOption,
  renderViewerScreen,
  startDraftApi,
} from "@/tests/fieldReview";
import { waitUntilPersisted } from "@/tests/queryCache";
import { openTab, pressButton, renderApp, typeText } from "@/tests/renderApp";
import { waitForRoute } from "@/tests/waitForRoute";

const SAVE_FIELDS = `PUT ${DOCUMENT_PATH}/fields`;
const SAVE_PARTIES = `PUT ${DOCUMENT_PATH}/parties`;
const SIGN_OUT_WARNING = /^Unsaved changes in 1 draft will be deleted/;
const PARTIES = [
  buildParty(),
  buildParty({ id: "party-2", ...SELLER_1, email: "seller@example.com" }),
];

let api: DraftApi;
let device: DeviceDouble;

const listStoredFiles = () => [...device.files.contents.keys()];

function openScreen(name: "FieldReview" | "Parties" | "DocumentDetail") {
  return renderApp({
    api,
    device,
    route: { name, params: { documentId: "document-1" } },
  });
}

function expectNoStoredFiles() {
  return waitFor(() => expect(listStoredFiles()).toEqual([]));
}

async function openSignOutSheet() {
  await openTab("Account");
  await pressButton("Sign out");
  await screen.findByText("Sign out?");
}

async function killApp() {
  screen.unmount();
  await queryPersister.removeClient();
  expect(listStoredFiles()).toHaveLength(1);
}

describe("a field edit that was unsaved when the app was killed", () => {
  beforeEach(async () => {
    ({ api, device } = await openFieldReview({
      fields: [BUYER_1, SELLER_1],
      document: { parties: PARTIES },
    }));
    api.on(SAVE_FIELDS, NETWORK_FAILURE);
    await pressOption("checkbox", "Seller 1");
    await screen.findByText(/^Changes not saved/);
    await killApp();
  });

  test("is saved with the fields added since, then removed from the phone", async () => {
    // A new server, because a retry from before the kill may still reach the old one.
    api = await startDraftApi({ fields: [BUYER_1, SELLER_1, { page: 3 }] });
    await renderViewerScreen(api, "FieldReview", {}, device);
    await api.expectSaved({
      fields: [{ enabled: true }, { enabled: false }, { page: 3 }],
    });
    await expectNoStoredFiles();
  });

  test("yields to a newer edit of the same field, with a notice", async () => {
    api.saveFields({ body: { fields: [BUYER_1, { ...SELLER_1, x: 0.5 }] } });
    await renderViewerScreen(api, "FieldReview", {}, device);
    await screen.findByText(/edited somewhere else/);
    expect(screen.getByRole("checkbox", { name: "Seller 1" })).toBeChecked();
  });

  test("is not restored for another agent", async () => {
    api.on("GET /account", buildAgent({ id: "agent-2" }));
    await renderViewerScreen(api, "FieldReview", {}, device);
    expect(
      await screen.findByRole("checkbox", { name: "Seller 1" }),
    ).toBeChecked();
  });

  test("is not saved to a document that has been sent", async () => {
    api = await startDraftApi({
      fields: [BUYER_1, SELLER_1],
      document: { status: "sent" },
    });
    await openScreen("FieldReview");
    await screen.findByText("Already sent");
    expect(api.getRequests(SAVE_FIELDS)).toEqual([]);
  });

  test("blocks Send", async () => {
    api.on(SAVE_PARTIES, { parties: PARTIES, copyRecipients: [] });
    await openScreen("Parties");
    await pressButton("Send to 2 people");
    await waitForRoute("FieldReview");
    expect(api.getRequests(`POST ${DOCUMENT_PATH}/send`)).toEqual([]);
  });

  test("is deleted by Discard changes", async () => {
    await renderViewerScreen(api, "FieldReview", {}, device);
    await screen.findByText(/^Changes not saved/);
    await pressButton("Back");
    await pressButton("Discard changes");
    await expectNoStoredFiles();
  });

  test("is deleted with the draft", async () => {
    api.on(`DELETE ${DOCUMENT_PATH}`, null);
    await openScreen("DocumentDetail");
    await pressButton("More actions");
    await pressButton(/^Delete draft/);
    await screen.findByText("Delete this draft?");
    await pressButton("Delete draft");
    await expectNoStoredFiles();
  });

  test("causes a warning before an offline sign-out", async () => {
    await renderApp({ api, device });
    await waitUntilPersisted(buildAgent().email);
    device.network.setOnline(false);
    await openSignOutSheet();
    expect(await screen.findByText(SIGN_OUT_WARNING)).toBeOnTheScreen();
  });

  test("is deleted on sign-out", async () => {
    await renderApp({ api, device });
    await openSignOutSheet();
    await pressButton("Sign out");
    await expectNoStoredFiles();
  });

  test("is deleted with the account", async () => {
    api.on("DELETE /account", null);
    await renderApp({ api, device });
    await openTab("Account");
    await pressButton("Delete account");
    await typeText("Type DELETE to confirm", "DELETE");
    await pressButton(/^Delete/);
    await expectNoStoredFiles();
  });
});

describe("a name that was unsaved when the app was killed", () => {
  beforeEach(async () => {
    api = await startDraftApi({ fields: [BUYER_1] });
    api.on(SAVE_PARTIES, NETWORK_FAILURE);
    device = createDeviceDouble();
    await openScreen("Parties");
    await typeText("Buyer 1 full name", "Maria Okafor");
    await screen.findByText(/^Not saved yet/);
    await killApp();
  });

  test("is restored and saved", async () => {
    api.on(SAVE_PARTIES, { parties: [buildParty()], copyRecipients: [] });
    await openScreen("Parties");

    expect(await screen.findByDisplayValue("Maria Okafor")).toBeOnTheScreen();
    await expectNoStoredFiles();
    expect(api.getRequests(SAVE_PARTIES).at(-1).body.parties).toMatchObject([
      { name: "Maria Okafor" },
    ]);
  });

  test("causes a warning before sign-out only while its log exists", async () => {
    await renderApp({ api, device });
    await openSignOutSheet();
    await screen.findByText(SIGN_OUT_WARNING);
    await pressButton("Cancel");
    await waitFor(() =>
      expect(screen.queryAllByText("Sign out?").length).toBe(0),
    );

    device.files.contents.clear();
    await openSignOutSheet();

    await waitFor(() =>
      expect(screen.queryAllByText(/^Unsaved changes/).length).toBe(0),
    );
  });
});
