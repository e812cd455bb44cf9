import { screen } from "@testing-library/react-native";
import { buildAgent } from "@/tests/builders";
import type { DeviceDouble } from "@/tests/doubles/device";
import {
  buildErrorResponse,
  type FakeApi,
  NETWORK_FAILURE,
  startFakeApi,
} from "@/tests/fakeApi";
import { pressButton, renderApp, typeText } from "@/tests/renderApp";

const EMAIL = "dana@harbour.example";

let api: FakeApi;
let device: DeviceDouble;

beforeEach(async () => {
  api = await startFakeApi();
  api.on("POST /auth/code/request", null);
  api.on("POST /auth/code/verify", { token: "new-token" });
  ({ device } = await renderApp({ api, isSignedIn: false }));
});

async function requestCode(email = EMAIL) {
  await typeText("Work email", email);
  await pressButton("Email me a code");
}

async function submitPassword(password: string) {
  await typeText("Work email", EMAIL);
  await pressButton("Use password");
  await typeText("Password", password);
  await pressButton("Sign in");
}

describe("with a code", () => {
  test("the sixth digit signs in and stores the token", async () => {
    await requestCode();
    await typeText("6-digit code", "482913");

    expect(await screen.findByText("No documents yet")).toBeOnTheScreen();
    expect(screen.queryByText("Save a password?")).not.toBeOnTheScreen();
    expect([...device.secureStore.items.values()]).toEqual(["new-token"]);
  });

  test("normalizes a pasted address", async () => {
    await requestCode(" Dana <Dana@Harbour.example> ");

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
    expect(api.getRequests("POST /auth/code/request")[0].body).toEqual({
      email: EMAIL,
    });
  });

  test("an invalid address is refused without a request", async () => {
    await requestCode("dana@");

    expect(
      await screen.findByText(/^Enter an email address/),
    ).toBeOnTheScreen();
    expect(api.getRequests("POST /auth/code/request")).toEqual([]);
  });

  test("a wrong code is cleared and shows the tries left", async () => {
    const message = "That code isn't right. 4 tries left.";
    api.on(
      "POST /auth/code/verify",
      buildErrorResponse(401, { code: "wrong_code", message }),
    );
    await requestCode();
    await typeText("6-digit code", "000000");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test.each([
    [401, "code_expired"],
    [429, "too_many_attempts"],
  ])(
    "after %d %s a new code can be requested at once",
    async (status, code) => {
      api.on(
        "POST /auth/code/verify",
        buildErrorResponse(status, { code, message: "Request a new code." }),
      );
      await requestCode();
      await typeText("6-digit code", "000000");

      await pressButton("Email me a new code");

      expect(await screen.findByText("New code sent")).toBeOnTheScreen();
      expect(api.getRequests("POST /auth/code/request")).toHaveLength(2);
    },
  );

  test("resending is offered once the delay has elapsed", async () => {
    await requestCode();
    await screen.findByText(/resend in \d+ s/);

    const getRealTime = Date.now;
    const clock = jest
      .spyOn(Date, "now")
      .mockImplementation(() => getRealTime() + 30_000);
    const resendButton = await screen
      .findByText("Email me a new code")
      .finally(() => clock.mockRestore());

    expect(resendButton).toBeOnTheScreen();
  });

  test("going back keeps the address", async () => {
    await requestCode();

    await pressButton("Back");

    expect(screen.getByLabelText("Work email")).toHaveDisplayValue(EMAIL);
  });
});

describe("with an unreachable server", () => {
  test("shows a retry message and stores nothing", async () => {
    api.on("POST /auth/code/request", NETWORK_FAILURE);

    await requestCode();

    expect(await screen.findByText(/^Can’t reach Curbsign/)).toBeOnTheScreen();
    expect(device.secureStore.items.size).toBe(0);
  });

  test("a retry submits the code that was typed", async () => {
    api.on("POST /auth/code/verify", NETWORK_FAILURE);
    await requestCode();
    await typeText("6-digit code", "482913");
    await screen.findByText(/^Can’t reach Curbsign/);

    api.on("POST /auth/code/verify", { token: "new-token" });
    await pressButton("Try again");

    await screen.findByText("No documents yet");
    expect(api.getRequests("POST /auth/code/verify")[1].body).toEqual({
      email: EMAIL,
      code: "482913",
    });
  });
});

describe("with a password", () => {
  test("signs in with the password exactly as typed", async () => {
    api.on("POST /auth/password", { token: "new-token" });

    await submitPassword(" open house 48 ");

    await screen.findByText("No documents yet");
    expect(api.getRequests("POST /auth/password")[0].body).toEqual({
      email: EMAIL,
      password: " open house 48 ",
    });
  });

  test("an empty password is refused", async () => {
    await submitPassword("");

    expect(await screen.findByText("Enter your password.")).toBeOnTheScreen();
  });

  test("falling back to a code offers to save a password", async () => {
    api.on(
      "POST /auth/password",
      buildErrorResponse(401, { code: "wrong_password", message: "No match." }),
    );
    api.on("PUT /account/password", buildAgent({ hasPassword: true }));
    await submitPassword("forgotten password");
    await screen.findByText("No match.");

    await pressButton("Email me a code");
    await typeText("6-digit code", "482913");
    await typeText("New password", "open house 48");
    await pressButton("Save password");

    expect(await screen.findByText("Password saved")).toBeOnTheScreen();
    expect(api.getRequests("PUT /account/password")[0].body).toEqual({
      password: "open house 48",
    });
  });
});
