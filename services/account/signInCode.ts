export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** The digits to show after an edit. A pasted code replaces `previousCode`, even inside a sentence. */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const [pastedCode] = insertedText.match(WHOLE_CODE_PATTERN) ?? [];
  return (pastedCode ?? text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
