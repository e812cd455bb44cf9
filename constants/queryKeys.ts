export const queryKeys = {
  account: ["account"] as const,
  pushRegistration: ["pushRegistration"] as const,
  /** The prefix of every tab and search. */
  documentLists: ["documentLists"] as const,
  documentList: (filter: object) => ["documentLists", filter] as const,
  document: (documentId: string) => ["document", documentId] as const,
  fields: (documentId: string) => ["fields", documentId] as const,
  pages: (documentId: string) => ["pages", documentId] as const,
  detection: (documentId: string) => ["detection", documentId] as const,
  signBy: (documentId: string) => ["signBy", documentId] as const,
  changeLog: (documentId: string, name: string) =>
    ["changeLog", documentId, name] as const,
  unsavedDraftCount: ["unsavedDraftCount"] as const,
  contacts: (search: string) => ["contacts", search] as const,
};
