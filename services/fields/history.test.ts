import {
  createHistory,
  MAX_UNDO_DEPTH,
  recordChange,
  undoChange,
} from "./history";

test("undo reverts changes in reverse order", () => {
  const history = recordChange(recordChange(createHistory("a"), "b"), "c");
  expect(undoChange(history).present).toBe("b");
  expect(undoChange(undoChange(history)).present).toBe("a");
});

test("undo without a change does nothing", () => {
  expect(undoChange(createHistory("a")).present).toBe("a");
});

test("consecutive changes with one merge key undo together", () => {
  const history = recordChange(
    recordChange(createHistory(""), "$", "text"),
    "$5",
    "text",
  );
  expect(undoChange(history).present).toBe("");
});

test("a change after undo starts a new step despite its merge key", () => {
  const undone = undoChange(recordChange(createHistory("a"), "b", "text"));
  expect(undoChange(recordChange(undone, "c", "text")).present).toBe("a");
});

test("the history drops its oldest steps past the maximum depth", () => {
  let history = createHistory(0);
  for (let value = 1; value <= MAX_UNDO_DEPTH + 5; value += 1)
    history = recordChange(history, value);
  expect(history.past[0]).toBe(5);
});
