import type {
  Agent,
  AuditEvent,
  Document,
  DocumentList,
  DocumentSummary,
  Field,
  PageImage,
  Party,
} from "@/api/generated/types.gen";

const CREATED_AT = "2026-01-10T21:09:00Z";

export function buildAgent(overrides: Partial<Agent> = {}): Agent {
  return {
    id: "agent-1",
    email: "dana@harbour.example",
    name: "Dana Reyes",
    brokerage: null,
    phone: null,
    hasPassword: false,
    pushEnabled: false,
    isPushAvailable: true,
    signInMethod: "code",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildParty(overrides: Partial<Party> = {}): Party {
  return {
    id: "party-1",
    name: "Maria Okafor",
    email: "maria@mail.example",
    role: "buyer",
    roleIndex: 1,
    roleLabel: null,
    order: 1,
    status: "pending",
    mailState: "sent",
    viewedAt: null,
    signedAt: null,
    declinedAt: null,
    declineReason: null,
    linkExpiresAt: null,
    isLinkExpired: false,
    canSign: true,
    isAgent: false,
    signedInPerson: false,
    ...overrides,
  };
}

export function buildField(overrides: Partial<Field> = {}): Field {
  return {
    id: "field-1",
    partyId: null,
    type: "signature",
    page: 1,
    x: 0.1,
    y: 0.8,
    w: 0.35,
    h: 0.04,
    required: true,
    source: "detected",
    value: null,
    role: "buyer",
    roleIndex: 1,
    roleLabel: null,
    enabled: true,
    confidence: 0.9,
    section: null,
    sharedGroup: null,
    choiceGroup: null,
    ...overrides,
  };
}

export function buildPageImage(overrides: Partial<PageImage> = {}): PageImage {
  const page = overrides.page ?? 1;
  return {
    page,
    width: 612,
    height: 792,
    rotation: 0,
    revision: 0,
    imageUrl: `https://curbsign.test/files/pages/${page}`,
    zoomImageUrl: `https://curbsign.test/files/pages/${page}?zoom`,
    ...overrides,
  };
}

export function buildAuditEvent(
  overrides: Partial<AuditEvent> = {},
): AuditEvent {
  return {
    id: "event-1",
    type: "created",
    at: CREATED_AT,
    ip: "198.51.100.3",
    userAgent: "Curbsign",
    partyId: null,
    partyName: null,
    metadata: {},
    prevHash: "0".repeat(64),
    hash: "1".repeat(64),
    ...overrides,
  };
}

function buildDocumentBase(): Omit<DocumentSummary, "lastEventAt"> {
  return {
    id: "document-1",
    title: "Offer, 48 Alder Street",
    status: "sent",
    pageCount: 3,
    signBy: null,
    signByTimeZone: null,
    verificationStatus: null,
    parties: [buildParty()],
  };
}

export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    ...buildDocumentBase(),
    createdAt: CREATED_AT,
    sentAt: null,
    completedAt: null,
    expiresAt: null,
    voidReason: null,
    sealHash: null,
    verifiedAt: null,
    isAuditChainIntact: true,
    files: [
      {
        name: "offer.pdf",
        firstPage: 1,
        pageCount: 3,
        sha256: "a".repeat(64),
        hasDigitalSignature: false,
      },
    ],
    copyRecipients: [],
    auditEvents: [buildAuditEvent()],
    ...overrides,
  };
}

export function buildDocumentSummary(
  overrides: Partial<DocumentSummary> = {},
): DocumentSummary {
  return { ...buildDocumentBase(), lastEventAt: CREATED_AT, ...overrides };
}

export function buildDocumentList(
  documents: DocumentSummary[],
  overrides: Partial<DocumentList> = {},
): DocumentList {
  return {
    documents,
    nextCursor: null,
    inProgressCount: documents.filter(({ status }) => status === "sent").length,
    ...overrides,
  };
}
