import { PAPER_FORM_PAGES, PAPER_FORM_TITLE } from "./paperFormText";

type Context = CanvasRenderingContext2D;

/** The size of a real photo after it is resized to 150 dpi. */
export const PHOTO_SIZE = { width: 1237, height: 1650 };

const PAPER_SIZE = { width: 1122, height: 1452 };
const MARGIN = 96;
const COLUMN_WIDTH = 490;
const LINE_HEIGHT = 38;
const FONT_FAMILY = "'Times New Roman', 'Liberation Serif', serif";
const TILT_RADIANS = 0.012;

function drawText(
  context: Context,
  text: string,
  x: number,
  y: number,
  font = "26px",
): void {
  context.font = `${font} ${FONT_FAMILY}`;
  context.fillText(text, x, y, PAPER_SIZE.width - MARGIN - x);
}

function drawBlank(
  context: Context,
  caption: string,
  x: number,
  y: number,
  width: number,
): void {
  context.fillRect(x, y, width, 2);
  drawText(context, caption, x, y + 26, "21px");
}

function drawSignatureBlock(context: Context, top: number): void {
  ["Buyer", "Seller"].forEach((role, columnIndex) => {
    const x = MARGIN + columnIndex * COLUMN_WIDTH;
    for (const y of [top, top + 140]) {
      drawBlank(context, `${role} Signature`, x, y, 290);
      drawBlank(context, "Date", x + 315, y, 125);
    }
  });
}

function drawInitialsFooter(context: Context): void {
  const y = PAPER_SIZE.height - 130;
  ["Buyer", "Seller"].forEach((role, columnIndex) => {
    const x = MARGIN + columnIndex * COLUMN_WIDTH;
    drawText(context, `${role} Initials`, x, y, "22px");
    context.fillRect(x + 145, y + 2, 80, 2);
    context.fillRect(x + 245, y + 2, 80, 2);
  });
}

function drawPage(context: Context, pageIndex: number): void {
  drawText(context, PAPER_FORM_TITLE, MARGIN, 140, "bold 42px");
  let y = 230;
  for (const { heading, lines } of PAPER_FORM_PAGES[pageIndex] ?? []) {
    drawText(context, heading, MARGIN, y, "bold 28px");
    for (const line of lines) {
      y += LINE_HEIGHT;
      drawText(context, line, MARGIN, y);
    }
    y += 2 * LINE_HEIGHT;
  }

  const pageCount = PAPER_FORM_PAGES.length;
  if (pageIndex === pageCount - 1) drawSignatureBlock(context, y + 100);
  else drawInitialsFooter(context);
  const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
  drawText(context, pageLabel, MARGIN, PAPER_SIZE.height - 60, "20px");
}

/** Draws a page of the form, slightly askew on a desk. Pages repeat after the last. */
export function drawPaperForm(context: Context, photoIndex: number): void {
  const desk = context.createLinearGradient(
    0,
    0,
    PHOTO_SIZE.width,
    PHOTO_SIZE.height,
  );
  desk.addColorStop(0, "#6f6259");
  desk.addColorStop(1, "#463d38");
  context.fillStyle = desk;
  context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);

  context.save();
  context.translate(PHOTO_SIZE.width / 2, PHOTO_SIZE.height / 2);
  context.rotate(photoIndex % 2 === 0 ? TILT_RADIANS : -TILT_RADIANS);
  context.translate(-PAPER_SIZE.width / 2, -PAPER_SIZE.height / 2);

  const paper = context.createLinearGradient(0, 0, 0, PAPER_SIZE.height);
  paper.addColorStop(0, "#f3f1ec");
  paper.addColorStop(1, "#dedbd4");
  context.fillStyle = paper;
  context.fillRect(0, 0, PAPER_SIZE.width, PAPER_SIZE.height);

  context.fillStyle = "#1f1f24";
  drawPage(context, photoIndex % PAPER_FORM_PAGES.length);
  context.restore();
}
