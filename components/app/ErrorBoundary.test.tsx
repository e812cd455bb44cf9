import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { pressButton } from "@/tests/renderApp";
import ErrorBoundary from "./ErrorBoundary";

test("recovers from a render error when the agent starts again", async () => {
  jest.spyOn(console, "error").mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error("render failed");
    return <Text>Documents</Text>;
  }
  render(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  shouldThrow = false;
  await pressButton("Start again");

  expect(screen.getByText("Documents")).toBeOnTheScreen();
});
