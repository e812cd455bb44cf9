import { act, screen } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { buildDocument } from "@/tests/builders";
import { BUYER_1, BUYER_2, SELLER_1, WITNESS } from "@/tests/draftBuilders";
import { NETWORK_FAILURE } from "@/tests/fakeApi";
import {
  DOCUMENT_PATH,
  openFieldReview,
  pressOption,
  renderViewerScreen,
  startDraftApi,
} from "@/tests/fieldReview";
import { pressButton, renderApp } from "@/tests/renderApp";
import { waitForRoute } from "@/tests/waitForRoute";

const NOTHING_FOUND = "Couldn't find fields — add them manually";

async function openDuringDetection() {
  const api = await startDraftApi({ document: { status: "detecting" } });
  let endDetection: (response: object) => void;
  const response = new Promise((resolve) => {
    endDetection = resolve;
  });
  api.on(`POST ${DOCUMENT_PATH}/detect`, () => response);
  api.on(`DELETE ${DOCUMENT_PATH}/detect`, () => endDetection([]));
  await renderViewerScreen(api, "FieldReview");
  await screen.findByText("Finding who signs where…");
  return { api, endDetection };
}

describe("detection", () => {
  test("the detected fields replace the spinner", async () => {
    const { api, endDetection } = await openDuringDetection();
    api.saveFields({ body: { fields: [BUYER_1] } });
    endDetection([]);
    expect(
      await screen.findByLabelText("Signature for Buyer 1, page 1"),
    ).toBeOnTheScreen();
  });

  test.each([
    ["finds nothing", []],
    ["fails", NETWORK_FAILURE],
  ])(
    "when it %s, the agent is asked to add fields manually",
    async (_outcome, response) => {
      const { endDetection } = await openDuringDetection();
      endDetection(response);
      expect(await screen.findByText(NOTHING_FOUND)).toBeOnTheScreen();
    },
  );

  test("the wait can be skipped", async () => {
    await openDuringDetection();
    await pressButton("Skip and add fields myself");
    expect(
      await screen.findByRole("button", { name: "Add field" }),
    ).toBeOnTheScreen();
  });
});

describe("who signs", () => {
  const fields = [BUYER_1, SELLER_1, { ...SELLER_1, page: 2 }];

  test("one chip disables all of a signer's fields", async () => {
    const { api } = await openFieldReview({ fields });
    await pressOption("checkbox", "Seller 1");
    await api.expectSaved({
      fields: [{ enabled: true }, { enabled: false }, { enabled: false }],
    });
  });

  test("a later section has a chip of its own", async () => {
    const { api } = await openFieldReview({
      fields: [BUYER_1, { section: "Acknowledgement", enabled: false }],
    });
    await pressOption("checkbox", "Acknowledgement section");
    await api.expectSaved({ fields: [{ enabled: true }, { enabled: true }] });
  });

  test("a shared blank is divided and saved without a tap", async () => {
    const { api } = await openFieldReview({
      fields: [BUYER_2, { type: "initials", sharedGroup: "footer" }],
    });
    await api.expectSaved({
      fields: [
        BUYER_2,
        { type: "initials", ...BUYER_1 },
        { type: "initials", ...BUYER_2 },
      ],
    });
  });

  test("a signer that the form lacks is added with a signature field", async () => {
    const { api } = await openFieldReview({ fields: [BUYER_1] });
    await pressButton("Add signer");
    await pressButton("Witness");
    await api.expectSaved({
      fields: [BUYER_1, { ...WITNESS, type: "signature", source: "manual" }],
    });
  });
});

describe("fixes requested by Parties", () => {
  test("focusFieldId opens that field, even on a page that was not mounted", async () => {
    await openFieldReview({
      fields: [{ type: "initials", page: 27, role: null, roleIndex: null }],
      document: { pageCount: 30 },
    });
    act(() => navigationRef.setParams({ focusFieldId: "field-1" }));
    expect(
      await screen.findByLabelText("Initials with no signer, page 27"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Choose who fills this in.")).toBeOnTheScreen();
  });

  test("addSignatureFor adds one signature beside that signer's last field", async () => {
    const { api } = await openFieldReview({
      fields: [{ type: "initials", page: 2, ...BUYER_2 }],
    });
    const freeRect = { x: 0.5, y: 0.8, w: 0.28, h: 0.035 };
    api.on(`POST ${DOCUMENT_PATH}/free-space`, { boxes: [freeRect] });
    act(() => navigationRef.setParams({ addSignatureFor: BUYER_2 }));
    await api.expectSaved({
      fields: [
        { type: "initials" },
        { type: "signature", page: 2, ...BUYER_2, ...freeRect },
      ],
    });
  });
});

test("a digitally signed upload shows a notice", async () => {
  const files = [{ ...buildDocument().files[0], hasDigitalSignature: true }];
  await openFieldReview({ document: { files } });
  expect(screen.getByText(/^Already digitally signed/)).toBeOnTheScreen();
});

test("fields that fail to load cannot be overwritten, and load on retry", async () => {
  const api = await startDraftApi();
  api.on(`GET ${DOCUMENT_PATH}/fields`, NETWORK_FAILURE);
  await renderViewerScreen(api, "FieldReview");
  await screen.findByText(/Can’t reach Curbsign/);
  expect(screen.queryByRole("button", { name: "Add field" })).toBeNull();

  api.on(
    `GET ${DOCUMENT_PATH}/fields`,
    api.saveFields({ body: { fields: [BUYER_1] } }),
  );
  await pressButton("Try again");
  expect(
    await screen.findByLabelText("Signature for Buyer 1, page 1"),
  ).toBeOnTheScreen();
});

test("a sent document shows Already sent and leads to Document detail", async () => {
  const api = await startDraftApi({ document: { status: "sent" } });
  const params = { documentId: "document-1" };
  await renderApp({ api, route: { name: "FieldReview", params } });
  await screen.findByText("Already sent");
  expect(screen.queryByRole("button", { name: "Add field" })).toBeNull();

  await pressButton("Open document");
  await waitForRoute("DocumentDetail", params);
});
