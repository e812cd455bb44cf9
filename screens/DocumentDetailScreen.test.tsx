import { act, screen, waitFor } from "@testing-library/react-native";
import type { Document } from "@/api/generated/types.gen";
import { buildDocument, buildParty } from "@/tests/builders";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
  startFakeApi,
} from "@/tests/fakeApi";
import { pressButton, renderApp, typeText } from "@/tests/renderApp";
import { waitForRoute } from "@/tests/waitForRoute";

const PATH = "/documents/document-1";
const ROUTE = {
  name: "DocumentDetail",
  params: { documentId: "document-1" },
} as const;
const COMPLETED: Partial<Document> = {
  status: "completed",
  sealHash: "0123abcd".repeat(8),
  verificationStatus: "intact",
  parties: [buildParty({ status: "signed", canSign: false })],
};
const DOWNLOAD = {
  url: "https://curbsign.test/files/sealed",
  fileName: "Offer (signed).pdf",
  sealHash: COMPLETED.sealHash,
  verificationStatus: "intact",
  auditTrailUrl: "https://curbsign.test/files/audit",
  auditTrailFileName: "Offer (audit trail).json",
};

async function openDetail(overrides: Partial<Document> = {}) {
  const api = await startFakeApi();
  const document = buildDocument(overrides);
  api.on(`GET ${PATH}`, document);
  api.on(`GET ${PATH}/download`, DOWNLOAD);
  const { device } = await renderApp({ api, route: ROUTE });
  await screen.findByText("Audit trail");
  return { api, device, document };
}

async function selectMenuItem(name: RegExp) {
  await pressButton("More actions");
  await pressButton(name);
}

afterEach(() => jest.useRealTimers());

test("a party's new status appears with the next 5-second poll", async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ["nextTick", "setImmediate"],
  });
  const { document } = await openDetail();
  document.parties = [buildParty({ status: "viewed" })];
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(await screen.findByText("Viewed")).toBeVisible();
});

test("a failed load can be retried", async () => {
  const api = await startFakeApi();
  api.on(`GET ${PATH}`, NETWORK_FAILURE);
  await renderApp({ api, route: ROUTE });
  await screen.findByText("Couldn’t load this document");
  api.on(`GET ${PATH}`, buildDocument());
  await pressButton("Try again");
  expect(await screen.findByText("Waiting for Maria Okafor")).toBeVisible();
});

test("a broken audit chain shows a warning", async () => {
  await openDetail({ isAuditChainIntact: false });
  expect(screen.getByText(/audit trail failed its check/)).toBeVisible();
});

test("a declined party shows the reason", async () => {
  await openDetail({
    parties: [
      buildParty({
        status: "declined",
        canSign: false,
        declineReason: "Wrong price",
      }),
    ],
  });
  expect(screen.getByText("“Wrong price”")).toBeVisible();
});

test("Remind sends one reminder to that party", async () => {
  const { api, document } = await openDetail();
  api.on(`POST ${PATH}/remind`, document);
  await pressButton("Remind: Maria Okafor");
  await screen.findByText("Reminder on its way to Maria");
  expect(api.getRequests(`POST ${PATH}/remind`)).toMatchObject([
    { body: { partyId: "party-1" } },
  ]);
});

test("a refused address can be corrected and resent", async () => {
  const { api } = await openDetail({
    parties: [buildParty({ mailState: "failed" })],
  });
  api.on(`POST ${PATH}/resend`, buildDocument());
  await pressButton("Fix email: Maria Okafor");
  await typeText("Email", " Maria <Maria@Home.example> ");
  await pressButton("Send new link");
  await screen.findByText(/New link on its way/);
  expect(api.getRequests(`POST ${PATH}/resend`)[0].body).toEqual({
    partyId: "party-1",
    name: "Maria Okafor",
    email: "maria@home.example",
  });
});

test("a refused resend shows the server's message and keeps the typed address", async () => {
  const { api } = await openDetail();
  api.on(
    `POST ${PATH}/resend`,
    buildErrorResponse(422, {
      code: "duplicate_email",
      message: "Sam already uses that address.",
    }),
  );
  await pressButton("Resend link: Maria Okafor");
  await typeText("Email", "sam@mail.example");
  await pressButton("Send new link");
  await screen.findByText("Sam already uses that address.");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("sam@mail.example");
});

test("voiding shows the reason that was given", async () => {
  const { api, document } = await openDetail();
  api.on(`POST ${PATH}/void`, ({ body }) =>
    Object.assign(document, { status: "voided", voidReason: body.reason }),
  );
  await selectMenuItem(/Void document/);
  await typeText("Reason (optional)", " Offer withdrawn ");
  await pressButton("Void document");
  expect(await screen.findByText("“Offer withdrawn”")).toBeOnTheScreen();
});

test("a completed document cannot be voided", async () => {
  await openDetail(COMPLETED);
  await pressButton("More actions");
  await screen.findByText("Copy to new draft");
  expect(screen.queryByText("Void document")).toBeNull();
});

test.each([
  [/Copy to new draft/, "copy"],
  [/Continue with other signers/, "continue"],
])("%s opens the new draft in Field review", async (menuItem, action) => {
  const { api } = await openDetail(COMPLETED);
  api.on(
    `POST ${PATH}/${action}`,
    buildDocument({ id: "new-draft", status: "ready" }),
  );
  await selectMenuItem(menuItem);
  await waitForRoute("FieldReview", { documentId: "new-draft" });
});

test("a draft is deleted after a confirmation", async () => {
  const { api } = await openDetail({ status: "ready" });
  api.on(`DELETE ${PATH}`, null);
  await selectMenuItem(/Delete draft/);
  await screen.findByText("Delete this draft?");
  await pressButton("Delete draft");
  await waitForRoute("Documents");
  expect(api.getRequests(`DELETE ${PATH}`)).toHaveLength(1);
});

test.each([
  ["Save or share PDF", DOWNLOAD.fileName, "application/pdf"],
  [
    "Audit trail as a data file",
    DOWNLOAD.auditTrailFileName,
    "application/json",
  ],
])("%s shares %s", async (buttonName, fileName, mimeType) => {
  const { device } = await openDetail(COMPLETED);
  await pressButton("Download sealed PDF");
  await pressButton(buttonName);
  await waitFor(() =>
    expect(device.share.shareFile).toHaveBeenCalledWith(
      expect.stringContaining(fileName),
      mimeType,
    ),
  );
});

test("a download that finds the PDF altered warns instead of sharing it", async () => {
  const { api, device, document } = await openDetail(COMPLETED);
  document.verificationStatus = "altered";
  api.on(`GET ${PATH}/download`, {
    ...DOWNLOAD,
    verificationStatus: "altered",
  });
  await pressButton("Download sealed PDF");
  await pressButton("Save or share PDF");
  await screen.findByRole("button", {
    name: "Save or share anyway",
    disabled: false,
  });
  expect(device.files.downloadFile).not.toHaveBeenCalled();
});

test("acceptance 10: verifying a changed stored PDF shows the document as altered", async () => {
  const { api, document } = await openDetail(COMPLETED);
  api.on(`POST ${PATH}/verify`, () =>
    Object.assign(document, { verificationStatus: "altered" }),
  );
  await pressButton("Verify now");
  expect(await screen.findByText("Altered since sealing")).toBeVisible();
});

test("a copy that is too large to check does not inherit the previous result", async () => {
  const { api, device } = await openDetail(COMPLETED);
  api.on(`POST ${PATH}/verify-copy`, { verificationStatus: "intact" });
  device.filePicker.pickPdfs
    .mockResolvedValueOnce([device.files.createLocalFile("copy.pdf")])
    .mockResolvedValueOnce([
      { ...device.files.createLocalFile("large.pdf"), size: 2 ** 30 },
    ]);
  await pressButton("Verify a copy");
  await screen.findByText(/^Intact/);
  await pressButton("Verify a copy");
  await screen.findByText(/over the 200 MB limit/);
  expect(screen.queryByText(/^Intact/)).toBeNull();
});

test("offline, the saved document is shown and its actions are disabled", async () => {
  const { device } = await openDetail();
  device.network.setOnline(false);
  expect(screen.getByText("Offline — showing saved data")).toBeVisible();
  expect(
    screen.getByRole("button", { name: "Remind: Maria Okafor" }),
  ).toBeDisabled();
});
