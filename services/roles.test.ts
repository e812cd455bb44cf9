import { formatRole, getRoleColor } from "./roles";

test("gives four signers of each role twelve different colours", () => {
  const roleColors = (["buyer", "seller", "other"] as const).flatMap((role) =>
    [1, 2, 3, 4].map((roleIndex) =>
      getRoleColor({ role, roleIndex, roleLabel: null }),
    ),
  );

  expect(new Set(roleColors).size).toBe(12);
});

test("prefers the form's own label to the role and index", () => {
  expect(formatRole({ role: "buyer", roleIndex: 2, roleLabel: null })).toBe(
    "Buyer 2",
  );
  expect(
    formatRole({ role: "other", roleIndex: 1, roleLabel: "Witness" }),
  ).toBe("Witness");
});
