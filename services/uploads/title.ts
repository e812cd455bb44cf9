import * as z from "zod";
import { MAX_TITLE_LENGTH } from "@/constants/limits";

export const titleFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, "Give the document a title.")
    .refine(
      (title) => Array.from(title).length <= MAX_TITLE_LENGTH,
      `Keep the title to ${MAX_TITLE_LENGTH} characters.`,
    ),
});

export type TitleForm = z.infer<typeof titleFormSchema>;

/** "Offer_48_Alder (1).PDF" becomes "Offer 48 Alder". */
export function createTitleFromFileName(fileName: string): string {
  const baseName = fileName
    .replace(/\.pdf$/i, "")
    .replace(/ ?\(\d\)$/, "")
    .replace(/(_|%20|\s)+/g, " ")
    .trim();
  // Hyphens separate words only in a name without spaces, and never between digits.
  const words = baseName.includes(" ")
    ? baseName
    : baseName.replace(/(\D)-/g, "$1 ").replace(/-(\D)/g, " $1");
  const [first = "", ...rest] = Array.from(words).slice(0, MAX_TITLE_LENGTH);
  return (first.toUpperCase() + rest.join("")).trim();
}
