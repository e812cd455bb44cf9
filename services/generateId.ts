/** Ids need to be unique only within one account. */
export function generateId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2);
}
