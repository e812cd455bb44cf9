import type { Party } from "@/api/generated/types.gen";
import { buildDocumentSummary, buildParty } from "@/tests/builders";
import { summarizeStatus } from "./status";

const NAMES = ["Maria Okafor", "Sam Okafor", "Lee Tran", "Priya Nair"];
const SIGNED: Partial<Party> = { status: "signed", canSign: false };

test.each<[string, string, Partial<Party>[]]>([
  ["Sent", "Waiting for Maria and Sam", [{}, {}]],
  ["Sent", "Waiting for Maria and 3 others", [{}, {}, {}, {}]],
  ["Sent", "Waiting for Sam Okafor", [{ ...SIGNED, mailState: "failed" }, {}]],
  ["Sent", "Sam Okafor viewed it", [SIGNED, { status: "viewed" }]],
  ["Sent", "Waiting for Maria Okafor", [{}, { isAgent: true, canSign: false }]],
  ["Your turn", "Waiting for you", [{}, { isAgent: true }]],
  [
    "Check email",
    "Email to Sam Okafor didn’t go through",
    [{ isAgent: true }, { mailState: "failed" }],
  ],
  [
    "Link expired",
    "Sam Okafor needs a new link",
    [{}, { isLinkExpired: true }],
  ],
  [
    "Declined",
    "Sam Okafor declined to sign",
    [{ mailState: "failed" }, { status: "declined" }],
  ],
])("summarizes a sent document as %s: %s", (label, description, overrides) => {
  const parties = overrides.map((party, index) =>
    buildParty({ name: NAMES[index], ...party }),
  );

  expect(summarizeStatus(buildDocumentSummary({ parties }))).toMatchObject({
    label,
    description,
  });
});

test("an altered document is not shown as completed", () => {
  const document = buildDocumentSummary({
    status: "completed",
    verificationStatus: "altered",
  });

  expect(summarizeStatus(document)).toMatchObject({
    label: "Altered",
    tone: "error",
  });
});
