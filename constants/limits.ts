const MEBIBYTE = 1024 * 1024;

/** Input limits that the app checks before the server does. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_PDF_BYTES = 25 * MEBIBYTE;
export const MAX_PACKET_BYTES = 50 * MEBIBYTE;
export const MAX_PACKET_FILE_COUNT = 10;
export const MAX_VERIFIED_COPY_BYTES = 200 * MEBIBYTE;
export const MAX_CAPTURE_PAGE_COUNT = 30;
export const MAX_PARTY_COUNT = 20;
export const MAX_COPY_RECIPIENT_COUNT = 10;
export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 500;
