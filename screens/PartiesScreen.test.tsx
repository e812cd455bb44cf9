import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import type { Agent, Field, Party } from "@/api/generated/types.gen";
import { navigationRef } from "@/navigation/navigationRef";
import {
  buildAgent,
  buildDocument,
  buildField,
  buildParty,
} from "@/tests/builders";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
  startFakeApi,
} from "@/tests/fakeApi";
import { pressButton, renderApp, typeText } from "@/tests/renderApp";
import { waitForRoute } from "@/tests/waitForRoute";

const PATH = "/documents/document-1";
const PARAMS = { documentId: "document-1" };
const SEND = `POST ${PATH}/send`;
const SAVE_PARTIES = `PUT ${PATH}/parties`;
const SAVE_FIELDS = `PUT ${PATH}/fields`;
const SELLER_FIELD = buildField({ id: "seller-field", role: "seller" });

type Scenario = { parties?: Party[]; fields?: Field[]; agent?: Partial<Agent> };

async function openParties({
  parties = [buildParty()],
  fields = [buildField()],
  agent,
}: Scenario = {}) {
  const api = await startFakeApi();
  const document = buildDocument({ status: "ready", parties });
  api.on("GET /account", buildAgent(agent));
  api.on(`GET ${PATH}`, document);
  api.on(`GET ${PATH}/fields`, { fields, markups: [], rotations: [] });
  api.on(SAVE_FIELDS, ({ body }) => ({
    fields: body.fields.map(buildField),
    markups: [],
    rotations: [],
  }));
  api.on(SAVE_PARTIES, ({ body }) =>
    Object.assign(document, {
      parties: body.parties.map((party: Party) =>
        buildParty({ ...party, id: party.role + party.roleIndex }),
      ),
      copyRecipients: body.copyRecipients.map((email: string) => ({
        email,
        mailState: null,
      })),
    }),
  );
  api.on(SEND, () => Object.assign(document, { status: "sent" }));
  const { device } = await renderApp({
    api,
    route: { name: "Parties", params: PARAMS },
  });
  await screen.findByText("Add party");
  return { api, device, document };
}

async function sendDocument() {
  await pressButton(/^Send to/);
  await waitForRoute("DocumentDetail");
}

test("acceptance 5: a field without a party blocks Send with a message naming it", async () => {
  const field = buildField({
    id: "unassigned",
    type: "initials",
    page: 3,
    role: null,
    roleIndex: null,
  });
  const { api } = await openParties({ fields: [buildField(), field] });
  await pressButton("Send to 1 person");
  expect(
    screen.getByText("The initials on page 3 have no signer."),
  ).toBeVisible();
  expect(api.getRequests(SEND)).toEqual([]);
  await pressButton("Fix it");
  await waitForRoute("FieldReview", { focusFieldId: "unassigned" });
});

test("a party with only initials is offered a signature field", async () => {
  await openParties({ fields: [buildField({ type: "initials" })] });
  await pressButton("Send to 1 person");
  await screen.findByText("Maria Okafor has no signature field.");
  await pressButton("Add one");
  await waitForRoute("FieldReview", {
    addSignatureFor: { role: "buyer", roleIndex: 1 },
  });
});

test("a problem that only the server finds also leads to its fix", async () => {
  const { api } = await openParties();
  const problem = {
    code: "invalid_choice",
    message: "The choice needs two options.",
    fieldId: "field-1",
    partyId: null,
  } as const;
  api.on(
    SEND,
    buildErrorResponse(422, {
      code: "send_blocked",
      message: "",
      problems: [problem],
    }),
  );
  await pressButton("Send to 1 person");
  await screen.findByText(problem.message);
  await pressButton("Fix it");
  await waitForRoute("FieldReview", { focusFieldId: "field-1" });
});

test("unfinished text is saved without a tap", async () => {
  const { document } = await openParties({ parties: [] });
  await typeText("Buyer 1 email", "maria@ma");
  await waitFor(() =>
    expect(document.parties).toMatchObject([{ name: "", email: "maria@ma" }]),
  );
});

test("leaving with text that cannot be saved asks first", async () => {
  const { api } = await openParties({ parties: [] });
  api.on(SAVE_PARTIES, NETWORK_FAILURE);
  await typeText("Buyer 1 full name", "Maria");
  await pressButton("Back");
  expect(await screen.findByText("Leave without saving?")).toBeVisible();
});

test("nothing is sent if the parties cannot be saved", async () => {
  const { api } = await openParties();
  api.on(SAVE_PARTIES, NETWORK_FAILURE);
  await pressButton("Send to 1 person");
  await screen.findByText(/^Not saved yet/);
  expect(api.getRequests(SEND)).toEqual([]);
});

test("a double tap sends once", async () => {
  const { api } = await openParties();
  const button = screen.getByRole("button", { name: "Send to 1 person" });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForRoute("DocumentDetail");
  expect(api.getRequests(SEND)).toHaveLength(1);
});

test("a Send whose response is lost still opens Document detail", async () => {
  const { api, document } = await openParties();
  api.on(SEND, () => {
    document.status = "sent";
    return NETWORK_FAILURE;
  });
  await sendDocument();
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    "Tabs",
    "DocumentDetail",
  ]);
});

test("a draft that the server reports as sent opens Document detail", async () => {
  const { api, document } = await openParties();
  document.status = "sent";
  api.on(
    SAVE_PARTIES,
    buildErrorResponse(409, { code: "not_a_draft", message: "Already sent." }),
  );
  await sendDocument();
  expect(api.getRequests(SEND)).toEqual([]);
});

test("the first Send asks for the agent's name, then sends", async () => {
  const { api } = await openParties({ agent: { name: null } });
  api.on("PATCH /account", buildAgent());
  await pressButton("Send to 1 person");
  await typeText("Full name", "Dana Reyes");
  await pressButton("Save and send");
  await waitForRoute("DocumentDetail");
  expect(api.getRequests("PATCH /account")[0].body.name).toBe("Dana Reyes");
});

test("Send is disabled offline", async () => {
  const { device } = await openParties();
  device.network.setOnline(false);
  expect(
    screen.getByRole("button", { name: "Send to 1 person" }),
  ).toBeDisabled();
});

test("a suggestion fills the name and the address", async () => {
  const { api, document } = await openParties({ parties: [] });
  const contact = { name: "Maria Santos", email: "maria@mail.example" };
  api.on("GET /contacts", { contacts: [contact] });
  await typeText("Buyer 1 full name", "Mar");
  await pressButton(/^Use Maria Santos/);
  await waitFor(() => expect(document.parties).toMatchObject([contact]));
});

test("one tap corrects a mistyped mail domain", async () => {
  await openParties({ parties: [] });
  await typeText("Buyer 1 email", "sam@gmial.com");
  await pressButton("Did you mean sam@gmail.com?");
  expect(screen.getByLabelText("Buyer 1 email")).toHaveDisplayValue(
    "sam@gmail.com",
  );
});

test("I sign too adds the agent and enables that role's fields", async () => {
  const brokerField = buildField({
    id: "broker-field",
    role: "other",
    roleLabel: "Broker",
    enabled: false,
  });
  const { api, document } = await openParties({
    fields: [buildField(), brokerField],
  });
  await pressButton("I sign too");
  await pressButton(/^Broker/);
  await waitFor(() =>
    expect(document.parties[1]).toMatchObject({
      email: "dana@harbour.example",
      roleLabel: "Broker",
    }),
  );
  expect(api.getRequests(SAVE_FIELDS)[0].body.fields).toMatchObject([
    { enabled: true },
    { enabled: true },
  ]);
});

test("removing a party disables that role's fields", async () => {
  const { api } = await openParties({ fields: [buildField(), SELLER_FIELD] });
  await pressButton("Options for Seller 1");
  await pressButton(/Remove party/);
  await screen.findByText("Send to 1 person");
  expect(api.getRequests(SAVE_FIELDS)[0].body.fields).toMatchObject([
    { enabled: true },
    { enabled: false },
  ]);
});

test("the signing order can put the seller first", async () => {
  const seller = buildParty({
    role: "seller",
    name: "Priya",
    email: "priya@mail.example",
  });
  const { document } = await openParties({
    parties: [buildParty(), seller],
    fields: [buildField(), SELLER_FIELD],
  });
  fireEvent.press(screen.getByRole("switch", { name: "Sign in order" }));
  await pressButton("Priya signs earlier");
  await pressButton("Maria Okafor signs later");
  await sendDocument();
  expect(document.parties.map(({ order }) => order)).toEqual([2, 1]);
});

test("a pasted copy recipient is saved as a bare address", async () => {
  const { document } = await openParties();
  await pressButton(/Send a copy to/);
  await typeText("Email", " Deals <Deals@Harbour.example> ");
  await pressButton("Done");
  await waitFor(() =>
    expect(document.copyRecipients).toMatchObject([
      { email: "deals@harbour.example" },
    ]),
  );
});

test("the deadline survives leaving the screen and is sent with the time zone", async () => {
  const { api } = await openParties();
  const signBy = addDays(new Date(), 2).toISOString();
  await pressButton(/Sign by/);
  await typeText("Date", signBy);
  await pressButton("Set deadline");
  act(() => navigationRef.goBack());
  act(() => navigationRef.navigate("Parties", PARAMS));
  await sendDocument();
  expect(api.getRequests(SEND)[0].body).toEqual({
    signBy,
    timeZone: expect.any(String),
  });
});
