pub struct Clause {
    pub heading: &'static str,
    pub text: &'static str,
}

/// An offer with more pages than these clauses fill repeats them.
pub const OFFER_CLAUSES: &[Clause] = &[
    Clause {
        heading: "Purchase and price",
        text: "The Buyers offer to buy the Property from the Sellers for $512,000. The Property \
            is the two-storey detached house at 48 Alder Lane, together with its garage, its \
            garden and the lot on which they stand, which measures about 50 by 120 feet.",
    },
    Clause {
        heading: "Deposit",
        text: "Within two business days after acceptance, the Buyers will pay a deposit of \
            $25,000 into the trust account of Harborline Realty. The deposit counts toward the \
            price at closing. It is returned in full if this contract ends because one of its \
            conditions is not met.",
    },
    Clause {
        heading: "Financing",
        text: "This offer depends on the Buyers obtaining a first mortgage for at least 80% of \
            the price, on terms that they find acceptable. They have ten business days after \
            acceptance to confirm in writing that financing is in place, or to withdraw.",
    },
    Clause {
        heading: "Home inspection",
        text: "The Buyers may have the Property examined by an inspector of their choice, at \
            their own cost, within seven days after acceptance. If the report does not satisfy \
            them, they may ask for repairs or end this contract by written notice within the \
            same period.",
    },
    Clause {
        heading: "Included in the sale",
        text: "The price includes the refrigerator, range, dishwasher, washer and dryer, all \
            light fixtures and window coverings, the garage door opener with two remotes, and \
            the garden shed. The dining room chandelier stays with the Sellers, who will \
            replace it with a plain fixture.",
    },
    Clause {
        heading: "Closing and possession",
        text: "Closing takes place 45 days after acceptance, or on the next business day. The \
            Sellers will hand over the Property by 2:00 p.m. on that day, vacant and swept \
            clean, with every key and access code.",
    },
    Clause {
        heading: "Title",
        text: "The Sellers will transfer good title, free of mortgages and liens. Recorded \
            easements for water, power and drainage may remain if they do not prevent the use \
            of the Property as a family home. The Buyers must raise any objection at least ten \
            days before closing.",
    },
    Clause {
        heading: "Adjustments",
        text: "Property taxes, metered utilities, fuel and any prepaid service that passes to the \
            Buyers are divided as of the closing day. The day itself is charged to the Buyers. \
            Each side pays its own legal fees, and the Buyers pay the cost of recording the \
            transfer.",
    },
    Clause {
        heading: "Condition of the Property",
        text: "The Sellers will keep the house, its systems and the included appliances in the \
            condition in which the Buyers last saw them, apart from ordinary wear. The Buyers \
            may walk through the Property once in the three days before closing to confirm \
            this.",
    },
    Clause {
        heading: "Risk and insurance",
        text: "The Property is at the risk of the Sellers until closing, and they will keep it \
            insured for its replacement cost. If it is substantially damaged before then, the \
            Buyers may either complete the purchase and receive the insurance proceeds, or \
            withdraw and recover the deposit.",
    },
    Clause {
        heading: "Statements by the Sellers",
        text: "To the best of their knowledge, the roof has not leaked in the last five years, \
            all renovations had the required permits, and no neighbour or public authority has \
            made a claim or an order that affects the Property. These statements remain in \
            force for one year after closing.",
    },
    Clause {
        heading: "Survey and records",
        text: "Within five days after acceptance, the Sellers will give the Buyers a copy of the \
            most recent survey, the last two property tax bills, and every warranty and manual \
            that they hold for the included appliances.",
    },
    Clause {
        heading: "Appraisal",
        text: "If the lender values the Property below the price, the Buyers may make up the \
            difference, agree on a lower price with the Sellers, or withdraw. They must give \
            notice of their choice within three days after they receive the appraisal.",
    },
    Clause {
        heading: "Rented equipment",
        text: "The water softener is rented for $19 a month. The Buyers will take over that \
            rental at closing, and the Sellers will pay everything that is owed on it until \
            then. No other equipment at the Property is rented, leased or being bought by \
            instalments.",
    },
    Clause {
        heading: "Access before closing",
        text: "On one day of notice, the Buyers may visit the Property twice, for up to an hour \
            each time, to take measurements or to obtain estimates from tradespeople. They \
            will repair any damage that a visit causes.",
    },
    Clause {
        heading: "Assignment",
        text: "The Buyers may not transfer this contract to anyone else without the written \
            consent of the Sellers. They may add a member of their immediate family to the \
            title if they remain responsible for every obligation in this contract.",
    },
    Clause {
        heading: "Brokerage fees",
        text: "Each brokerage is paid under its own written agreement with its client. Neither \
            side has dealt with any other person who could claim a fee for this sale, and each \
            will cover such a claim if it arises from their own conduct.",
    },
    Clause {
        heading: "Counting days",
        text: "A period starts on the day after the event that begins it. A business day is any \
            day other than a Saturday, a Sunday or a public holiday in Fairhaven.",
    },
    Clause {
        heading: "Default",
        text: "If the Buyers fail to close without a reason that this contract allows, the \
            Sellers may keep the deposit. If the Sellers fail to close, the Buyers may recover \
            the deposit and their reasonable costs, or ask a court to order the sale.",
    },
    Clause {
        heading: "Disputes",
        text: "Before either side goes to court, both will attend one session with a neutral \
            mediator and share the fee equally. This does not prevent an urgent application to \
            protect the Property or the deposit.",
    },
    Clause {
        heading: "Notices",
        text: "A notice under this contract must be in writing. It takes effect when it is handed \
            to the other side or to their brokerage, or when it reaches the email address that \
            they have given for this purpose.",
    },
    Clause {
        heading: "Electronic records",
        text: "This contract may be made and delivered electronically and in separate copies, \
            which together form one document. An electronic copy has the same effect as a \
            paper original.",
    },
    Clause {
        heading: "Entire agreement",
        text: "This document contains everything that the parties have agreed about the Property \
            and replaces all earlier discussions. A change is binding only if it is in writing \
            and every party has agreed to it.",
    },
    Clause {
        heading: "Time for acceptance",
        text: "This offer stays open until 9:00 p.m. on the day after it is delivered. If it has \
            not been accepted by then, it lapses and neither side owes the other anything.",
    },
];
