import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { navigationRef } from "@/navigation/navigationRef";
import { buildAgent, buildDocument } from "@/tests/builders";
import { createDeviceDouble, type DeviceDouble } from "@/tests/doubles/device";
import {
  buildErrorResponse,
  type FakeApi,
  NETWORK_FAILURE,
  startFakeApi,
} from "@/tests/fakeApi";
import { pressButton, renderApp } from "@/tests/renderApp";
import { waitForRoute } from "@/tests/waitForRoute";

const CREATE = "POST /documents";
const DRAFT = buildDocument({ status: "detecting", parties: [] });

async function takePhotos(
  photoCount: number,
  params: object = { title: "Waiver" },
) {
  const api = await startFakeApi();
  api.on(CREATE, DRAFT);
  const { device } = await renderApp({
    api,
    route: { name: "Capture", params },
  });
  for (let index = 0; index < photoCount; index += 1)
    await pressButton("Take photo");
  return { api, device };
}

async function finishAndListPages(api: FakeApi) {
  await pressButton("Done");
  await waitForRoute("FieldReview");
  const html: string = api.getRequests(CREATE)[0].body.file;
  return Array.from(html.matchAll(/base64,([^"]+)/g), ([, base64]) =>
    atob(base64),
  );
}

function listStoredFiles(device: DeviceDouble, extension: string) {
  return [...device.files.contents.keys()].filter((uri) =>
    uri.endsWith(extension),
  );
}

async function restartApp(api: FakeApi, device: DeviceDouble) {
  screen.unmount();
  await renderApp({ api, device });
}

test("acceptance 3: three photos become a 3-page PDF in Field review", async () => {
  const { api } = await takePhotos(3);
  expect(await finishAndListPages(api)).toEqual([
    "photo 1",
    "photo 2",
    "photo 3",
  ]);
  expect(api.getRequests(CREATE)).toMatchObject([
    { body: { title: "Waiver", expectedPageCount: "3" } },
  ]);
});

test.each([
  ["Earlier", ["photo 2", "photo 1", "photo 3"]],
  ["Later", ["photo 1", "photo 3", "photo 2"]],
  ["Rotate", ["photo 1", "rotated photo 2", "photo 3"]],
])("%s on page 2 changes the PDF", async (tool, expected) => {
  const { api } = await takePhotos(3);
  await pressButton("Page 2");
  await pressButton(tool);
  await pressButton("Back to camera");
  expect(await finishAndListPages(api)).toEqual(expected);
});

test("dragging a thumbnail past the end makes it the last page", async () => {
  const { api } = await takePhotos(3);
  await act(async () =>
    fireGestureHandler(getByGestureTestId("page-1-drag"), [
      { translationX: 0 },
      { translationX: 500 },
    ]),
  );
  expect(await finishAndListPages(api)).toEqual([
    "photo 2",
    "photo 3",
    "photo 1",
  ]);
});

test("a retaken page keeps its position", async () => {
  const { api } = await takePhotos(2);
  await pressButton("Page 1");
  await pressButton("Retake");
  await pressButton("Take photo");
  expect(await finishAndListPages(api)).toEqual(["photo 3", "photo 2"]);
});

test("deleting a page deletes its image", async () => {
  const { device } = await takePhotos(2);
  await pressButton("Page 1");
  await pressButton("Delete");
  await pressButton("Delete page");
  await screen.findByText("Page 2 of up to 30");
  expect(listStoredFiles(device, ".jpg").map(device.files.readContent)).toEqual(
    ["photo 2"],
  );
});

test("the shutter is disabled at 30 pages", async () => {
  await takePhotos(30);
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("page images are deleted once the PDF is built, before any upload", async () => {
  const { device } = await takePhotos(2);
  device.network.setOnline(false);
  await pressButton("Done");
  await screen.findByText("Saved on this phone");
  expect(listStoredFiles(device, ".jpg")).toEqual([]);
  expect(listStoredFiles(device, ".pdf")).toHaveLength(1);
});

test("the photos survive a PDF that cannot be built", async () => {
  const { device } = await takePhotos(2);
  device.print.createPdf.mockRejectedValueOnce(new Error("No space left"));
  await pressButton("Done");
  expect(await screen.findByText(/Couldn’t make the PDF/)).toBeVisible();
  expect(listStoredFiles(device, ".jpg")).toHaveLength(2);
});

test("discarding deletes the photos", async () => {
  const { device } = await takePhotos(2);
  await pressButton("Close camera");
  await pressButton(/Discard photos/);
  await waitForRoute("Documents");
  expect(listStoredFiles(device, ".jpg")).toEqual([]);
});

test("a capture finished offline uploads once when the connection returns", async () => {
  const { api, device } = await takePhotos(1);
  device.network.setOnline(false);
  await pressButton("Done");
  await pressButton("Got it");
  device.network.setOnline(true);
  await waitFor(() => expect(listStoredFiles(device, ".pdf")).toEqual([]));
  expect(api.getRequests(CREATE)).toHaveLength(1);
});

test("after a restart, an unfinished capture resumes from Drafts", async () => {
  const { api, device } = await takePhotos(2);
  await restartApp(api, device);
  fireEvent.press(await screen.findByText("Drafts"));
  await pressButton(/2 photographed pages/);
  expect(await finishAndListPages(api)).toEqual(["photo 1", "photo 2"]);
});

test("a failed upload is repeated after a restart with the same upload id", async () => {
  const { api, device } = await takePhotos(1);
  api.on(CREATE, NETWORK_FAILURE);
  await pressButton("Done");
  await screen.findByText("The upload didn’t finish");
  api.on(CREATE, DRAFT);
  await restartApp(api, device);
  await waitFor(() => expect(listStoredFiles(device, ".pdf")).toEqual([]));
  const [first, second] = api.getRequests(CREATE);
  expect(second.body.uploadId).toBe(first.body.uploadId);
});

describe("after the session expires during the upload", () => {
  async function expireSession() {
    const { api, device } = await takePhotos(1);
    api.on(
      CREATE,
      buildErrorResponse(401, {
        code: "unauthenticated",
        message: "Sign in again.",
      }),
    );
    await pressButton("Done");
    await waitForRoute("SignIn");
    api.on(CREATE, DRAFT);
    return { api, device };
  }

  test("the same agent's next session uploads the capture", async () => {
    const { api, device } = await expireSession();
    await restartApp(api, device);
    await waitFor(() => expect(listStoredFiles(device, ".pdf")).toEqual([]));
    expect(api.getRequests(CREATE)).toHaveLength(2);
  });

  test("another agent's session does not", async () => {
    const { api, device } = await expireSession();
    api.on("GET /account", buildAgent({ id: "agent-2" }));
    await restartApp(api, device);
    act(() => navigationRef.navigate("Capture", {}));
    await screen.findByText("Page 1 of up to 30");
    expect(device.files.uploadFile).toHaveBeenCalledTimes(1);
  });
});

test("a page count mismatch does not continue to Field review", async () => {
  const { api } = await takePhotos(2);
  api.on(
    CREATE,
    buildErrorResponse(422, {
      code: "page_count_mismatch",
      message: "A page is missing.",
    }),
  );
  await pressButton("Done");
  expect(await screen.findByText("A page is missing.")).toBeVisible();
  expect(navigationRef.getCurrentRoute()?.name).toBe("Capture");
});

test("pages for a draft that no longer exists can become a new document", async () => {
  await takePhotos(1, { documentId: "deleted-draft" });
  await pressButton("Done");
  await pressButton("Upload as a new document");
  await waitForRoute("FieldReview", { documentId: DRAFT.id });
});

test("a denied permission offers the system settings", async () => {
  const device = createDeviceDouble();
  device.camera.requestPermission.mockResolvedValue("denied");
  await renderApp({
    api: await startFakeApi(),
    device,
    route: { name: "Capture", params: {} },
  });
  await pressButton("Open Settings");
  expect(device.settings.openSettings).toHaveBeenCalled();
});
