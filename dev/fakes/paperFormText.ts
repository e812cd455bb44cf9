type Clause = { heading: string; lines: string[] };

export const PAPER_FORM_TITLE = "REPAIR AGREEMENT";

/** The clauses on each page of the fictional form that the camera stand-in shows. */
export const PAPER_FORM_PAGES: Clause[][] = [
  [
    {
      heading: "1. Property",
      lines: [
        "This agreement is part of the contract for the home at 48 Alder Lane.",
        "It records the work that follows from the inspection of that home.",
      ],
    },
    {
      heading: "2. Work to be done",
      lines: [
        "(a) Replace the cracked flashing around the chimney.",
        "(b) Repair the leak under the kitchen sink and dry the cabinet.",
        "(c) Fit a handrail on the basement stairs.",
        "(d) Service the furnace and replace its filter.",
      ],
    },
    {
      heading: "3. Standard of work",
      lines: [
        "A licensed trade will do each repair with materials at least as good as",
        "those it replaces, and will obtain any permit that the town requires.",
      ],
    },
    {
      heading: "4. Timing",
      lines: [
        "All work will be finished no later than five days before closing.",
        "Either side will tell the other promptly about any delay.",
      ],
    },
  ],
  [
    {
      heading: "5. Receipts",
      lines: [
        "Paid invoices and any warranties will be handed over before closing.",
        "Warranties that can be transferred pass with the home.",
      ],
    },
    {
      heading: "6. Second inspection",
      lines: [
        "The home may be inspected once more, on a day's notice, to confirm",
        "that the work is complete. Water and power will be on for that visit.",
      ],
    },
    {
      heading: "7. Unfinished work",
      lines: [
        "If work remains at closing, $2,500 will be held back from the proceeds",
        "until it is finished. Whatever is left over is then released.",
      ],
    },
  ],
  [
    {
      heading: "8. Whole agreement",
      lines: [
        "Every other term of the contract stays as it is. Where the two differ,",
        "this agreement applies. It may be signed in counterparts.",
      ],
    },
  ],
];
