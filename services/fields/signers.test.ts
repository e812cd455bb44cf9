import {
  BUYER_1,
  BUYER_2,
  buildDraft,
  SELLER_1,
  WITNESS,
} from "@/tests/draftBuilders";
import {
  chooseDefaultSigner,
  listAddableSigners,
  listSigners,
  UNASSIGNED,
} from "./signers";

const listLabels = (draft) =>
  listSigners(draft.fields).map((signer) => signer.label);

test("each signer is listed once, buyers first", () => {
  const draft = buildDraft(
    WITNESS,
    SELLER_1,
    BUYER_2,
    BUYER_1,
    BUYER_1,
    UNASSIGNED,
  );
  expect(listLabels(draft)).toEqual([
    "Buyer 1",
    "Buyer 2",
    "Seller 1",
    "Witness",
  ]);
});

test("signers with the same label are numbered", () => {
  expect(listLabels(buildDraft(WITNESS, { ...WITNESS, roleIndex: 3 }))).toEqual(
    ["Witness 1", "Witness 2"],
  );
});

test("an added signer takes the first unused index of the role, across all other labels", () => {
  const signers = listSigners(buildDraft(BUYER_1, WITNESS).fields);
  expect(listAddableSigners(signers).slice(0, 3)).toEqual([
    BUYER_2,
    SELLER_1,
    { role: "other", roleIndex: 2, roleLabel: "Agent" },
  ]);
});

test("a new field goes to the previous field's signer", () => {
  expect(
    chooseDefaultSigner(buildDraft(BUYER_1, SELLER_1).fields, SELLER_1),
  ).toEqual(SELLER_1);
});

test("a new field does not go to a disabled signer", () => {
  const { fields } = buildDraft({ ...BUYER_1, enabled: false }, SELLER_1);
  expect(chooseDefaultSigner(fields, BUYER_1)).toEqual(SELLER_1);
});
