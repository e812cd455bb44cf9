/**
 * A section is 129% of the page width, just under US Letter's 129.4%. At the
 * exact page height, rounding makes the print engine insert blank pages.
 */
const STYLES = `
@page { margin: 0 }
html, body { margin: 0 }
section { position: relative; padding-top: 129%; overflow: hidden; break-inside: avoid }
section + section { break-before: page }
img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain }
`;

/** Lays out one JPEG per page. Images are inlined because the print view cannot read files. */
export function buildPagesHtml(jpegsBase64: string[]): string {
  const sections = jpegsBase64.map(
    (jpeg) => `<section><img src="data:image/jpeg;base64,${jpeg}"></section>`,
  );
  return `<!doctype html><html><head><style>${STYLES}</style></head><body>${sections.join("")}</body></html>`;
}
