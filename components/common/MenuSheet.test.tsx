import { render, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { pressButton } from "@/tests/renderApp";
import MenuSheet from "./MenuSheet";

function OpenMenu({ onSelect }: { onSelect: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <MenuSheet
      title="Document"
      isVisible={isVisible}
      items={[{ label: "Share", onSelect }]}
      onClose={() => setIsVisible(false)}
    />
  );
}

function waitForDismissal() {
  return waitFor(() => expect(screen.queryAllByTestId("modal").length).toBe(0));
}

test("runs the selected action only after the modal is dismissed", async () => {
  const onSelect = jest.fn();
  render(<OpenMenu onSelect={onSelect} />);

  await pressButton("Share");
  expect(onSelect).not.toHaveBeenCalled();
  await waitForDismissal();

  expect(onSelect).toHaveBeenCalledTimes(1);
});

test("runs no action when it is closed without a selection", async () => {
  const onSelect = jest.fn();
  render(<OpenMenu onSelect={onSelect} />);

  await pressButton("Close");
  await waitForDismissal();

  expect(onSelect).not.toHaveBeenCalled();
});
