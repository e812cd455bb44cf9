import {
  MAX_PACKET_BYTES,
  MAX_PACKET_FILE_COUNT,
  MAX_PDF_BYTES,
} from "@/constants/limits";
import type { LocalFile } from "@/services/device/files";

const KIBIBYTE = 1024;

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(byteCount: number): string {
  const kibibytes = Math.ceil(byteCount / KIBIBYTE);
  if (kibibytes < KIBIBYTE) return `${kibibytes} KB`;
  return `${Math.ceil((10 * kibibytes) / KIBIBYTE) / 10} MB`;
}

export function findFileProblem({ size }: LocalFile): string | null {
  if (size === 0) return "This file is empty. Download it again, or remove it.";
  if (size > MAX_PDF_BYTES) {
    return `This PDF is over the ${formatFileSize(MAX_PDF_BYTES)} limit. Split it or save a smaller copy.`;
  }
  return null;
}

/** Checks the limits that apply to the files together. */
export function findPacketProblem(files: LocalFile[]): string | null {
  const excessCount = files.length - MAX_PACKET_FILE_COUNT;
  if (excessCount > 0) {
    return `A document holds up to ${MAX_PACKET_FILE_COUNT} PDFs. Remove ${excessCount} to continue.`;
  }
  const totalSize = files.reduce((sum, file) => sum + file.size, 0);
  if (files.length > 1 && totalSize > MAX_PACKET_BYTES) {
    return `These PDFs add up to ${formatFileSize(totalSize)}, and a document holds ${formatFileSize(MAX_PACKET_BYTES)}. Remove one to continue.`;
  }
  return null;
}
