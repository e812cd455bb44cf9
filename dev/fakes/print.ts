import type { Print } from "@/services/device/print";
import { fetchBlob } from "./blobStore";

const PAGE_WIDTH = 612;
const PAGE_HEIGHT = 792;
/** Objects 1 and 2 are the catalog and the page tree. */
const FIRST_PAGE_OBJECT_NUMBER = 3;
const OBJECTS_PER_PAGE = 3;

function getPageObjectNumber(pageIndex: number): number {
  return FIRST_PAGE_OBJECT_NUMBER + pageIndex * OBJECTS_PER_PAGE;
}

function createStream(entries: string, content: Blob): Blob {
  const header = `<< ${entries} /Length ${content.size} >>\nstream\n`;
  return new Blob([header, content, "\nendstream"]);
}

/** Returns the page, its content stream and its image, centred and scaled to fit. */
async function createPageObjects(
  imageUri: string,
  pageIndex: number,
): Promise<BlobPart[]> {
  const jpeg = await fetchBlob(imageUri);
  const image = await createImageBitmap(jpeg);
  const scale = Math.min(PAGE_WIDTH / image.width, PAGE_HEIGHT / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const matrix = [
    width,
    0,
    0,
    height,
    (PAGE_WIDTH - width) / 2,
    (PAGE_HEIGHT - height) / 2,
  ]
    .map((value) => value.toFixed(2))
    .join(" ");
  const objectNumber = getPageObjectNumber(pageIndex);

  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}] /Contents ${objectNumber + 1} 0 R /Resources << /XObject << /Photo ${objectNumber + 2} 0 R >> >> >>`,
    createStream("", new Blob([`q ${matrix} cm /Photo Do Q`])),
    createStream(
      `/Type /XObject /Subtype /Image /Width ${image.width} /Height ${image.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg,
    ),
  ];
}

function serializePdf(objects: BlobPart[]): Blob {
  let body = new Blob(["%PDF-1.4\n"]);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.size).padStart(10, "0")} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, object, "\nendobj\n"]);
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, crossReferences, trailer], {
    type: "application/pdf",
  });
}

/** A browser cannot print to a file, so this writes one page per JPEG in the HTML. */
export const browserPrint: Print = {
  async createPdf(html) {
    const { images } = new DOMParser().parseFromString(html, "text/html");
    const pages = await Promise.all(
      Array.from(images, (image, index) => createPageObjects(image.src, index)),
    );
    const references = pages.map(
      (_, index) => `${getPageObjectNumber(index)} 0 R`,
    );
    const pdf = serializePdf([
      "<< /Type /Catalog /Pages 2 0 R >>",
      `<< /Type /Pages /Kids [${references.join(" ")}] /Count ${pages.length} >>`,
      ...pages.flat(),
    ]);
    return URL.createObjectURL(pdf);
  },
};
