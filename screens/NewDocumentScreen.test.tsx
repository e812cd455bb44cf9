import { act, screen, waitFor } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { buildDocument } from "@/tests/builders";
import { createDeviceDouble } from "@/tests/doubles/device";
import {
  buildErrorResponse,
  type FakeApi,
  NETWORK_FAILURE,
  startFakeApi,
} from "@/tests/fakeApi";
import { pressButton, renderApp, typeText } from "@/tests/renderApp";
import { waitForRoute } from "@/tests/waitForRoute";

const CREATE = "POST /documents";
const APPEND = "POST /documents/document-1/files";
const DRAFT = buildDocument({ status: "detecting", parties: [] });
const PASSWORD_REFUSAL = buildErrorResponse(422, {
  code: "password_protected",
  message: "b.pdf needs a password.",
});

async function openNewDocument() {
  const api = await startFakeApi();
  api.on(CREATE, DRAFT);
  api.on(APPEND, DRAFT);
  const { device } = await renderApp({ api, route: { name: "NewDocument" } });
  return { api, device };
}

async function chooseFiles(...names: string[]) {
  const { api, device } = await openNewDocument();
  device.filePicker.pickPdfs.mockResolvedValueOnce(
    names.map(device.files.createLocalFile),
  );
  await pressButton("Choose PDF");
  return { api, device };
}

function listUploadedNames(api: FakeApi, route: string) {
  return api.getRequests(route).map(({ body }) => body.fileName);
}

test("the title is prefilled from the file name", async () => {
  await chooseFiles("Offer_48_Alder.pdf");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Offer 48 Alder");
});

test("a typed title is not replaced when the first file changes", async () => {
  await chooseFiles("a.pdf", "b.pdf");
  await typeText("Title", "Offer");
  await pressButton("Move b.pdf up");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Offer");
});

test("an empty title blocks the upload", async () => {
  const { api } = await chooseFiles("a.pdf");
  await typeText("Title", "  ");
  await pressButton("Continue");
  expect(await screen.findByText("Give the document a title.")).toBeVisible();
  expect(api.getRequests(CREATE)).toEqual([]);
});

test("a packet uploads in the chosen order, without removed files", async () => {
  const { api } = await chooseFiles("a.pdf", "b.pdf", "c.pdf");
  await pressButton("Remove b.pdf");
  await pressButton("Move c.pdf up");
  await pressButton("Continue");
  await waitForRoute("FieldReview");
  expect(listUploadedNames(api, CREATE)).toEqual(["c.pdf"]);
  expect(listUploadedNames(api, APPEND)).toEqual(["a.pdf"]);
});

test("a retry after a lost response repeats the upload id", async () => {
  const { api } = await chooseFiles("a.pdf");
  api.on(CREATE, NETWORK_FAILURE);
  await pressButton("Continue");
  await screen.findByText(/Can’t reach Curbsign/);
  api.on(CREATE, DRAFT);
  await pressButton("Try again");
  await waitForRoute("FieldReview");
  const [first, second] = api.getRequests(CREATE);
  expect(second.body.uploadId).toBe(first.body.uploadId);
});

test("removing a refused file resumes the packet without uploading the others twice", async () => {
  const { api } = await chooseFiles("a.pdf", "b.pdf", "c.pdf");
  api.on(APPEND, ({ body }) =>
    body.fileName === "b.pdf" ? PASSWORD_REFUSAL : DRAFT,
  );
  await pressButton("Continue");
  await screen.findByText("b.pdf needs a password.");
  await pressButton("Remove b.pdf");
  await pressButton("Continue");
  await waitForRoute("FieldReview");
  expect(listUploadedNames(api, CREATE)).toEqual(["a.pdf"]);
  expect(listUploadedNames(api, APPEND)).toEqual(["b.pdf", "c.pdf"]);
});

test("reordering after a partial upload replaces the partial draft", async () => {
  const { api } = await chooseFiles("a.pdf", "b.pdf");
  api.on(APPEND, NETWORK_FAILURE);
  await pressButton("Continue");
  await screen.findByText(/Can’t reach Curbsign/);
  api.on(APPEND, DRAFT);
  await pressButton("Move b.pdf up");
  await pressButton("Try again");
  await waitForRoute("FieldReview");
  expect(listUploadedNames(api, CREATE)).toEqual(["a.pdf", "b.pdf"]);
  expect(api.getRequests("DELETE /documents/document-1")).toHaveLength(1);
});

test("cancelling an upload keeps the files and shows no error", async () => {
  const { api } = await chooseFiles("a.pdf");
  api.on(CREATE, () => new Promise(() => {}));
  await pressButton("Continue");
  await waitFor(() => expect(api.getRequests(CREATE)).toHaveLength(1));
  await pressButton("Cancel upload");
  expect(await screen.findByRole("button", { name: "Continue" })).toBeEnabled();
  expect(screen.getByText("a.pdf")).toBeVisible();
});

test("offline, choosing a PDF is disabled with the reason, but photos are not", async () => {
  const { device } = await openNewDocument();
  device.network.setOnline(false);
  expect(screen.getByText(/Uploading a PDF needs a connection/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Choose PDF" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Take photos" })).toBeEnabled();
});

test("leaving with chosen files needs a confirmation", async () => {
  await chooseFiles("a.pdf");
  await pressButton("Back");
  expect(navigationRef.getCurrentRoute()?.name).toBe("NewDocument");
  await pressButton("Discard");
  await waitForRoute("Documents");
});

test("a PDF shared on a cold start opens New document", async () => {
  const device = createDeviceDouble();
  device.incomingShare.emitShare([
    device.files.createLocalFile("Counter offer.pdf"),
  ]);
  await renderApp({ api: await startFakeApi(), device });
  expect(await screen.findByDisplayValue("Counter offer")).toBeVisible();
});

test("a PDF shared while signed out opens after sign-in", async () => {
  const api = await startFakeApi();
  api.on("POST /auth/password", { token: "session-token" });
  const { device } = await renderApp({ api, isSignedIn: false });
  device.incomingShare.emitShare([
    device.files.createLocalFile("Counter offer.pdf"),
  ]);
  await typeText("Work email", "dana@harbour.example");
  await pressButton("Use password");
  await typeText("Password", "correct password");
  await pressButton("Sign in");
  expect(await screen.findByDisplayValue("Counter offer")).toBeVisible();
});

test("a second share joins the packet", async () => {
  const { device } = await chooseFiles("a.pdf");
  act(() =>
    device.incomingShare.emitShare([device.files.createLocalFile("b.pdf")]),
  );
  expect(await screen.findByText(/^2 PDFs/)).toBeVisible();
});
