import { screen, waitFor } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { BUYER_1, SELLER_1 } from "@/tests/draftBuilders";
import { buildErrorResponse, NETWORK_FAILURE } from "@/tests/fakeApi";
import {
  DOCUMENT_PATH,
  openFieldReview,
  pressOption,
} from "@/tests/fieldReview";
import { pressButton } from "@/tests/renderApp";

const SAVE_ROUTE = `PUT ${DOCUMENT_PATH}/fields`;
const EDITED = { fields: [{ enabled: true }, { enabled: false }] };

const getRouteName = () => navigationRef.getCurrentRoute().name;

async function editWithSaveResponse(responder) {
  const app = await openFieldReview({ fields: [BUYER_1, SELLER_1] });
  app.api.on(SAVE_ROUTE, responder);
  await pressOption("checkbox", "Seller 1");
  return app;
}

test.each([
  ["Add parties", "Parties"],
  ["Back", "Documents"],
])("%s waits for the save in progress", async (button, expectedRoute) => {
  let releaseSave: () => void;
  const released = new Promise<void>((resolve) => {
    releaseSave = resolve;
  });
  const { api } = await openFieldReview({ fields: [BUYER_1, SELLER_1] });
  api.on(SAVE_ROUTE, (request) => released.then(() => api.saveFields(request)));
  await pressOption("checkbox", "Seller 1");

  await pressButton(button);
  expect(getRouteName()).toBe("FieldReview");
  releaseSave();
  await waitFor(() => expect(getRouteName()).toBe(expectedRoute));
  await api.expectSaved(EDITED);
});

test("a failed save is shown and retried without a tap", async () => {
  const { api } = await editWithSaveResponse(NETWORK_FAILURE);
  await screen.findByText(/^Changes not saved/);
  api.on(SAVE_ROUTE, api.saveFields);
  await screen.findByText(/· Saved$/);
  await api.expectSaved(EDITED);
});

test("a refused save shows the server's message", async () => {
  await editWithSaveResponse(
    buildErrorResponse(409, {
      code: "not_draft",
      message: "It was already sent.",
    }),
  );
  expect(
    await screen.findByText("Changes not saved. It was already sent."),
  ).toBeOnTheScreen();
});

test("Parties does not open while an edit cannot be saved", async () => {
  await editWithSaveResponse(NETWORK_FAILURE);
  await pressButton("Add parties");
  await screen.findByText("You can go on once your changes are saved.");
  expect(getRouteName()).toBe("FieldReview");
});

test("leaving with an edit that cannot be saved asks first", async () => {
  await editWithSaveResponse(NETWORK_FAILURE);
  await pressButton("Back");
  await screen.findByText("Leave without saving?");
  expect(getRouteName()).toBe("FieldReview");
  await pressButton("Discard changes");
  await waitFor(() => expect(getRouteName()).toBe("Documents"));
});

test("undo is saved like any other edit", async () => {
  const { api } = await openFieldReview({ fields: [BUYER_1, SELLER_1] });
  await pressOption("checkbox", "Seller 1");
  await screen.findByText(/· Saved$/);
  await pressButton("Undo");
  await api.expectSaved({ fields: [{ enabled: true }, { enabled: true }] });
});
