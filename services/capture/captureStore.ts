import { MAX_CAPTURE_PAGE_COUNT } from "@/constants/limits";
import type { MediaServices } from "@/services/device/media";
import { generateId } from "@/services/generateId";
import { moveItem } from "@/services/moveItem";
import { type Capture, captureSchema } from "./capture";
import { buildPagesHtml } from "./pageHtml";

type CaptureDevice = Pick<MediaServices, "files" | "print">;

/**
 * One agent's captures, on disk. A file is written before the index names it and
 * deleted after the index drops it, so a killed process never leaves a missing page.
 */
export class CaptureStore {
  private readonly device: CaptureDevice;
  private readonly directory: string;
  private readonly onChange: (captures: Capture[]) => void;
  private captures: Capture[] = [];
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    device: CaptureDevice,
    agentId: string,
    onChange: (captures: Capture[]) => void,
  ) {
    this.device = device;
    this.directory = `captures/${agentId}`;
    this.onChange = onChange;
  }

  async loadCaptures(): Promise<void> {
    const text = await this.device.files.readText(this.getIndexPath());
    this.captures = captureSchema.array().parse(JSON.parse(text ?? "[]"));
    this.onChange(this.captures);
  }

  getPageUri(captureId: string, pageId: string): Promise<string> {
    return this.device.files.getUri(this.getPagePath(captureId, pageId));
  }

  getPdfUri(capture: Capture): Promise<string> {
    return this.device.files.getUri(this.getPdfPath(capture));
  }

  /** Stores the photo as the page at `index`: a replacement, or an addition at the end. */
  async savePage(
    capture: Capture,
    index: number,
    photoUri: string,
  ): Promise<void> {
    if (index >= MAX_CAPTURE_PAGE_COUNT) {
      throw new RangeError(
        `Page index ${index} exceeds MAX_CAPTURE_PAGE_COUNT`,
      );
    }
    const pageId = generateId();
    await this.device.files.storeFile(
      photoUri,
      this.getPagePath(capture.id, pageId),
    );
    const pageIds = [...capture.pageIds];
    const replacedIds = pageIds.splice(index, 1, pageId);
    await this.saveCapture({ ...capture, pageIds });
    await this.deletePageImages(capture, replacedIds);
  }

  movePage(
    capture: Capture,
    fromIndex: number,
    toIndex: number,
  ): Promise<void> {
    const pageIds = moveItem(capture.pageIds, fromIndex, toIndex);
    return this.saveCapture({ ...capture, pageIds });
  }

  async deletePage(capture: Capture, index: number): Promise<void> {
    const pageIds = [...capture.pageIds];
    const deletedIds = pageIds.splice(index, 1);
    if (pageIds.length === 0) return this.deleteCapture(capture);
    await this.saveCapture({ ...capture, pageIds });
    await this.deletePageImages(capture, deletedIds);
  }

  async buildPdf(capture: Capture): Promise<void> {
    const { files, print } = this.device;
    const jpegs = await Promise.all(
      capture.pageIds.map(async (pageId) =>
        files.readBase64(await this.getPageUri(capture.id, pageId)),
      ),
    );
    const pdfUri = await print.createPdf(buildPagesHtml(jpegs));
    await files.storeFile(pdfUri, this.getPdfPath(capture));
    await this.saveCapture({ ...capture, hasPdf: true });
    await this.deletePageImages(capture, capture.pageIds);
  }

  /** Inserts or replaces `capture`, as the most recent one. */
  saveCapture(capture: Capture): Promise<void> {
    return this.replaceInIndex(capture.id, [capture]);
  }

  async deleteCapture(capture: Capture): Promise<void> {
    await this.replaceInIndex(capture.id, []);
    await this.device.files.deleteDirectory(`${this.directory}/${capture.id}`);
  }

  deleteAllCaptures(): Promise<void> {
    return this.device.files.deleteDirectory(this.directory);
  }

  /** Writes are serialized, because an upload can finish while another capture is edited. */
  private replaceInIndex(
    captureId: string,
    replacement: Capture[],
  ): Promise<void> {
    const write = this.lastWrite.then(async () => {
      const captures = [
        ...replacement,
        ...this.captures.filter(({ id }) => id !== captureId),
      ];
      await this.device.files.writeText(
        this.getIndexPath(),
        JSON.stringify(captures),
      );
      this.captures = captures;
      this.onChange(captures);
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  private async deletePageImages(
    capture: Capture,
    pageIds: string[],
  ): Promise<void> {
    for (const pageId of pageIds) {
      await this.device.files.deleteFile(
        await this.getPageUri(capture.id, pageId),
      );
    }
  }

  private getIndexPath(): string {
    return `${this.directory}/index.json`;
  }

  private getPagePath(captureId: string, pageId: string): string {
    return `${this.directory}/${captureId}/${pageId}.jpg`;
  }

  private getPdfPath(capture: Capture): string {
    return `${this.directory}/${capture.id}/pages.pdf`;
  }
}
