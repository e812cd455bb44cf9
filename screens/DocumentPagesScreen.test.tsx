import { fireEvent, screen } from "@testing-library/react-native";
import { READING_ZOOM } from "@/services/page-viewer/camera";
import { PAGE_MESSAGES } from "@/services/page-viewer/pageHtml";
import { buildPageImage } from "@/tests/builders";
import {
  DOCUMENT_PATH,
  fireGesture,
  getScreenPoint,
  renderViewerScreen,
  startDraftApi,
  touchAt,
  waitForZoom,
} from "@/tests/fieldReview";
import { pressButton } from "@/tests/renderApp";

const RENEWED_URL = "https://curbsign.test/files/renewed";

const listWebViews = () => screen.getAllByTestId("web-view");
const getFirstPageHtml = () => listWebViews()[0].props.source.html;

async function openPages(pageCount: number) {
  const api = await startDraftApi({ document: { status: "sent", pageCount } });
  const { device } = await renderViewerScreen(api, "DocumentPages");

  /** The second page shows when the refetched list has rendered. */
  async function renewUrls(revision: number) {
    api.on(`GET ${DOCUMENT_PATH}/pages`, {
      pages: [
        buildPageImage({ imageUrl: RENEWED_URL, revision }),
        buildPageImage({ page: 2 }),
      ],
      urlsExpireAt: "2026-01-10T21:14:00Z",
    });
    device.network.setOnline(false);
    device.network.setOnline(true);
    await screen.findByText("Page 1 of 2");
  }
  return { renewUrls };
}

test("only the pages near the viewport are mounted", async () => {
  await openPages(100);
  await pressButton("Go to page 8");
  await screen.findByText("Page 8 of 100");
  expect(listWebViews().map((webView) => webView.props.title)).toEqual([
    "Page 7",
    "Page 8",
    "Page 9",
    "Page 10",
  ]);
});

test("a renewed URL does not reload a page that is showing", async () => {
  const { renewUrls } = await openPages(1);
  fireEvent(listWebViews()[0], "message", PAGE_MESSAGES.visible);
  await renewUrls(0);
  expect(getFirstPageHtml()).not.toContain(RENEWED_URL);
});

test("a page whose URL had expired loads from the renewed one", async () => {
  const { renewUrls } = await openPages(1);
  fireEvent(listWebViews()[0], "message", PAGE_MESSAGES.failed);
  await renewUrls(0);
  expect(getFirstPageHtml()).toContain(RENEWED_URL);
});

test("a page reloads when a signature has changed its image", async () => {
  const { renewUrls } = await openPages(1);
  fireEvent(listWebViews()[0], "message", PAGE_MESSAGES.visible);
  await renewUrls(1);
  expect(getFirstPageHtml()).toContain(RENEWED_URL);
});

test("a pinch zooms about its focal point", async () => {
  await openPages(3);
  const focus = { x: 0.7, y: 0.6 };
  const { x, y } = getScreenPoint(1, focus);
  await fireGesture(
    "page-pinch",
    [1, 1, 2].map((scale) => ({ scale, focalX: x, focalY: y })),
  );
  await waitForZoom(2);
  expect(getScreenPoint(1, focus)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test("a double tap zooms in, and another zooms back out", async () => {
  await openPages(3);
  await touchAt("page-double-tap", { x: 200, y: 200 });
  await waitForZoom(READING_ZOOM);
  await touchAt("page-double-tap", { x: 200, y: 200 });
  await waitForZoom(1);
});
