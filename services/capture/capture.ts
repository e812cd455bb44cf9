import { format } from "date-fns/format";
import * as z from "zod";

export const captureSchema = z.object({
  /** Also the upload's idempotency key. */
  id: z.string(),
  title: z.string(),
  /** The draft that receives the pages, or null to create one. */
  documentId: z.string().nullable(),
  pageIds: z.array(z.string()),
  /** Once true, the page images are deleted and only the upload remains. */
  hasPdf: z.boolean(),
});

/** Photographed pages that are on the phone but not yet on the server. */
export type Capture = z.infer<typeof captureSchema>;

export function createDefaultTitle(now: Date): string {
  return `Paper form, ${format(now, "MMM d")}`;
}
