import { buildField } from "@/tests/builders";
import { BUYER_1, BUYER_2, buildDraft, SELLER_1 } from "@/tests/draftBuilders";
import { checkProperty } from "@/tests/randomGeometry";
import {
  addBoxes,
  assignFields,
  deleteBoxes,
  normalizeDraft,
  setBoxRect,
} from "./edits";
import { doRectsOverlap, getBoundingRect } from "./geometry";
import { setSectionEnabled, setSignerEnabled } from "./participation";
import { listEnabledSigners, UNASSIGNED } from "./signers";

const BUYER_3 = { ...BUYER_1, roleIndex: 3 };
const blank = { x: 0.2, y: 0.9, w: 0.12, h: 0.03 };

function buildSharedDraft(overrides = {}) {
  const shared = {
    id: "shared",
    type: "initials",
    sharedGroup: "footer",
    ...blank,
    ...overrides,
  };
  return normalizeDraft(buildDraft(BUYER_1, BUYER_2, SELLER_1, shared));
}

const listParts = (draft) =>
  normalizeDraft(draft).fields.filter(
    (field) => field.type === "initials" && field.enabled,
  );

function expectToSpan(parts, rect) {
  const bounds = getBoundingRect(parts);
  for (const key of ["x", "y", "w", "h"])
    expect(bounds[key]).toBeCloseTo(rect[key], 6);
}

test("a shared blank is divided among the signers of its role", () => {
  const parts = listParts(buildSharedDraft());
  expect(parts).toMatchObject([BUYER_1, BUYER_2]);
  expect(parts[0].x + parts[0].w).toBeLessThan(parts[1].x);
  expectToSpan(parts, blank);
});

test("dividing again changes nothing", () => {
  const draft = buildSharedDraft();
  expect(normalizeDraft(draft)).toEqual(draft);
});

test("after any sequence of chips, each enabled buyer has one part and the parts tile the blank", () => {
  let draft = normalizeDraft(
    addBoxes(buildSharedDraft(), [buildField({ id: "third", ...BUYER_3 })]),
  );
  checkProperty((random) => {
    const signer = [BUYER_1, BUYER_2, BUYER_3][Math.floor(random(0, 3))];
    draft = normalizeDraft(setSignerEnabled(draft, signer, random(0, 1) < 0.6));

    const parts = listParts(draft);
    const buyers = listEnabledSigners(draft.fields).filter(
      ({ role }) => role === "buyer",
    );
    expect(parts.map((part) => part.roleIndex)).toEqual(
      buyers.map((buyer) => buyer.roleIndex),
    );
    expect(
      parts.some((a) => parts.some((b) => a !== b && doRectsOverlap(a, b))),
    ).toBe(false);
    if (parts.length > 0) expectToSpan(parts, blank);
  });
});

test("a shared blank in a later section is divided only once that is enabled", () => {
  const draft = buildSharedDraft({
    section: "Acknowledgement",
    enabled: false,
  });
  expect(listParts(draft)).toEqual([]);
  expect(
    listParts(setSectionEnabled(draft, "Acknowledgement", true)),
  ).toMatchObject([BUYER_1, BUYER_2]);
});

test("an unassigned shared blank is divided once it has a role", () => {
  const draft = assignFields(buildSharedDraft(UNASSIGNED), ["shared"], BUYER_1);
  expect(listParts(draft)).toMatchObject([BUYER_1, BUYER_2]);
});

test("a deleted part is not recreated", () => {
  expect(listParts(deleteBoxes(buildSharedDraft(), ["shared"]))).toMatchObject([
    BUYER_2,
  ]);
});

test("moving one part leaves the other where it was", () => {
  const draft = buildSharedDraft();
  const [first, second] = listParts(draft);
  const parts = listParts(setBoxRect(draft, first, { ...first, y: 0.5 }));
  expect(parts).toMatchObject([
    { x: first.x, y: 0.5 },
    { x: second.x, y: blank.y },
  ]);
});

test("a blank that was moved while one buyer signed is still divided for the second", () => {
  const draft = normalizeDraft(
    setSignerEnabled(buildSharedDraft(), BUYER_2, false),
  );
  const target = { ...blank, page: 1, y: 0.5 };
  const moved = normalizeDraft(setBoxRect(draft, listParts(draft)[0], target));
  const parts = listParts(setSignerEnabled(moved, BUYER_2, true));
  expect(parts).toHaveLength(2);
  expectToSpan(parts, target);
});
