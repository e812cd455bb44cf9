import * as Notifications from "expo-notifications";
import { expoPush } from "./push";

jest.mock("expo-notifications", () => ({
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

const DOCUMENT_ID = "0b6f6c1e-5d0a-4c53-9d0e-3f2f4b7f8a11";

function listLaunchTaps(request: object) {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request } } as never);
  const documentIds: string[] = [];
  expoPush.subscribeToTaps((documentId) => documentIds.push(documentId));
  return documentIds;
}

test("reads the document id from an FCM message's data", () => {
  const request = {
    content: { data: { documentId: DOCUMENT_ID } },
    trigger: { type: "push" },
  };

  expect(listLaunchTaps(request)).toEqual([DOCUMENT_ID]);
});

test("reads the document id from the top level of an APNs payload", () => {
  const request = {
    content: { data: null },
    trigger: { type: "push", payload: { aps: {}, documentId: DOCUMENT_ID } },
  };

  expect(listLaunchTaps(request)).toEqual([DOCUMENT_ID]);
});

test("ignores a payload whose document id is not a UUID", () => {
  const request = {
    content: { data: { documentId: "../account" } },
    trigger: null,
  };

  expect(listLaunchTaps(request)).toEqual([]);
});

test("a permission that can still be requested is undetermined, although Android reports it as denied", async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: true,
  } as never);

  expect(await expoPush.getPermission()).toBe("undetermined");
});
