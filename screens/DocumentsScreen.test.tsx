import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import {
  buildDocument,
  buildDocumentList,
  buildDocumentSummary,
  buildParty,
} from "@/tests/builders";
import { type FakeApi, NETWORK_FAILURE, startFakeApi } from "@/tests/fakeApi";
import { waitUntilPersisted } from "@/tests/queryCache";
import { openTab, pressButton, renderApp, typeText } from "@/tests/renderApp";

const OFFER = buildDocumentSummary({
  lastEventAt: "2020-03-04T17:00:00Z",
  parties: [
    buildParty({ status: "signed", canSign: false }),
    buildParty({ id: "party-2", name: "Sam Okafor" }),
  ],
});
const WAIVER = buildDocumentSummary({
  id: "document-2",
  title: "Waiver, 7 Birch Court",
  status: "completed",
  parties: [buildParty({ name: "Zoë O’Neil", status: "signed" })],
});
const OFFLINE_MESSAGE = "Offline — showing saved data";

let api: FakeApi;

function serveTabs(tabs: Record<string, (typeof OFFER)[]>) {
  api.on("GET /documents", ({ query }) =>
    buildDocumentList(tabs[query.tab] ?? []),
  );
}

beforeEach(async () => {
  api = await startFakeApi();
  serveTabs({ inProgress: [OFFER], completed: [WAIVER] });
});

test("a row shows the title, the pending party, the status, the signed count and the time", async () => {
  await renderApp({ api });

  expect(
    await screen.findByRole("button", { name: OFFER.title }),
  ).toHaveTextContent(
    [
      OFFER.title,
      "Waiting for Sam Okafor",
      "Sent",
      "1/2 signed",
      "Mar 4, 2020",
    ].join(""),
  );
});

test("a draft's row opens Document detail", async () => {
  serveTabs({ drafts: [{ ...OFFER, status: "ready" }] });
  await renderApp({ api });

  fireEvent.press(await screen.findByRole("tab", { name: "Drafts" }));
  await pressButton(OFFER.title);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "DocumentDetail",
    params: { documentId: OFFER.id },
  });
});

test("the empty state's button opens New document", async () => {
  serveTabs({});
  await renderApp({ api });
  await screen.findByText("No documents yet");

  await pressButton("New document");

  expect(navigationRef.getCurrentRoute()?.name).toBe("NewDocument");
});

test("an empty tab does not claim that the account has no documents", async () => {
  serveTabs({ completed: [WAIVER] });

  await renderApp({ api });

  expect(await screen.findByText("Nothing out for signing")).toBeOnTheScreen();
});

test("loads the next page with the cursor and shows a repeated document once", async () => {
  api.on("GET /documents", ({ query }) =>
    query.cursor === "page-2"
      ? buildDocumentList([OFFER, WAIVER])
      : buildDocumentList([OFFER], { nextCursor: "page-2" }),
  );

  await renderApp({ api });

  expect(await screen.findByText(WAIVER.title)).toBeOnTheScreen();
  expect(screen.getAllByText(OFFER.title).length).toBe(1);
});

test("a search covers every tab", async () => {
  await renderApp({ api });
  await screen.findByText(OFFER.title);
  api.on("GET /documents", ({ query }) =>
    buildDocumentList(query.search === "birch" && !query.tab ? [WAIVER] : []),
  );

  await pressButton("Search");
  await typeText("Search documents", " birch ");

  expect(await screen.findByText(WAIVER.title)).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  api.on("GET /documents", NETWORK_FAILURE);
  await renderApp({ api });
  await screen.findByText("Couldn’t load documents");

  serveTabs({ inProgress: [OFFER] });
  await pressButton("Try again");

  expect(await screen.findByText(OFFER.title)).toBeOnTheScreen();
});

describe("refreshing", () => {
  function pullToRefresh() {
    return act(() =>
      screen
        .getByTestId("document-list")
        .props.refreshControl.props.onRefresh(),
    );
  }

  beforeEach(async () => {
    await renderApp({ api });
    await screen.findByText(OFFER.title);
    serveTabs({ inProgress: [{ ...OFFER, title: "Counter-offer" }] });
  });

  test("happens on pull", async () => {
    await pullToRefresh();

    expect(await screen.findByText("Counter-offer")).toBeOnTheScreen();
  });

  test("happens on focus", async () => {
    await openTab("Account");
    await openTab("Documents");

    expect(await screen.findByText("Counter-offer")).toBeOnTheScreen();
  });

  test("keeps the list when it fails", async () => {
    api.on("GET /documents", NETWORK_FAILURE);

    await pullToRefresh();

    expect(await screen.findByText(/^Can’t reach Curbsign/)).toBeOnTheScreen();
    expect(screen.getByText(OFFER.title)).toBeOnTheScreen();
  });
});

describe("a list of four pages", () => {
  const getPageRequestCount = () =>
    api
      .getRequests("GET /documents")
      .filter(({ query }) => query.tab === "inProgress").length;

  function servePages(title: string) {
    api.on("GET /documents", ({ query }) => {
      if (query.tab !== "inProgress") return buildDocumentList([]);
      const page = Number(query.cursor ?? 1);
      return buildDocumentList(
        [{ ...OFFER, id: `document-${page}`, title: `${title} ${page}` }],
        { nextCursor: page < 4 ? String(page + 1) : null },
      );
    });
  }

  beforeEach(async () => {
    servePages("Offer");
    await renderApp({ api });
    await screen.findByText("Offer 4");
  });

  test("shows the change to an opened document without refetching its pages", async () => {
    const requestCount = getPageRequestCount();
    api.on(
      "GET /documents/document-4",
      buildDocument({ id: "document-4", title: "Renamed" }),
    );

    await pressButton("Offer 4");
    await screen.findAllByText("Renamed");
    await pressButton("Back");

    expect(
      await screen.findByRole("button", { name: "Renamed" }),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(api.getRequests("GET /documents").at(-1).query.tab).not.toBe(
        "inProgress",
      ),
    );
    expect(getPageRequestCount()).toBe(requestCount);
  });

  test("refreshes when it is scrolled back to the top", async () => {
    servePages("Counter-offer");

    fireEvent(screen.getByTestId("document-list"), "startReached");

    expect(await screen.findByText("Counter-offer 1")).toBeOnTheScreen();
  });
});

describe("after an offline cold start", () => {
  async function restartOffline() {
    const { device } = await renderApp({ api });
    await waitUntilPersisted(OFFER.title);
    await waitUntilPersisted(WAIVER.title);
    screen.unmount();
    api.on("GET /documents", NETWORK_FAILURE);
    device.network.setOnline(false);
    return renderApp({ api, device });
  }

  test("shows the saved list under the offline banner", async () => {
    await restartOffline();

    expect(await screen.findByText(OFFER.title)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test("searches the saved documents of every tab", async () => {
    await restartOffline();

    await pressButton("Search");
    await typeText("Search documents", "zoe BIRCH");

    expect(await screen.findByText(WAIVER.title)).toBeOnTheScreen();
    expect(screen.queryByText(OFFER.title)).not.toBeOnTheScreen();
  });

  test("refreshes on reconnect", async () => {
    const { device } = await restartOffline();
    await screen.findByText(OFFLINE_MESSAGE);

    serveTabs({ inProgress: [{ ...OFFER, title: "Counter-offer" }] });
    device.network.setOnline(true);

    expect(await screen.findByText("Counter-offer")).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });
});
