export type Print = {
  /** Resolves to the URI of a temporary PDF with US Letter pages. */
  createPdf(html: string): Promise<string>;
};
