import { crc32, deflateSync } from "node:zlib";

const WIDTH = 600;
const HEIGHT = 200;
const PEN_RADIUS = 3;
const INK_RGBA = [0x16, 0x24, 0x5c, 0xff];
const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");

/** Returns `count` points of a looping scribble, as fractions of the area that it is drawn in. */
export function createScribble(count: number): { x: number; y: number }[] {
  return Array.from({ length: count }, (_, index) => {
    const progress = index / (count - 1);
    const angle = progress * 7 * Math.PI;
    const amplitude = 0.08 + 0.3 * (1 - progress) ** 2;
    return {
      x:
        0.12 +
        0.72 * progress +
        0.3 * amplitude * Math.sin(angle) -
        0.1 * amplitude * Math.cos(angle),
      y: 0.72 - amplitude + amplitude * Math.cos(angle),
    };
  });
}

/** Encodes a scribble as an RGBA PNG, for signing without a browser. */
export function createInkPng(): Buffer {
  // Each row starts with a filter byte, which stays 0.
  const rowLength = 1 + WIDTH * INK_RGBA.length;
  const rows = Buffer.alloc(rowLength * HEIGHT);
  for (const { x, y } of createScribble(2000)) {
    for (let dy = -PEN_RADIUS; dy <= PEN_RADIUS; dy++) {
      for (let dx = -PEN_RADIUS; dx <= PEN_RADIUS; dx++) {
        const offset =
          Math.round(y * HEIGHT + dy) * rowLength +
          1 +
          Math.round(x * WIDTH + dx) * INK_RGBA.length;
        rows.set(INK_RGBA, offset);
      }
    }
  }
  const bitDepthAndColorType = Buffer.from([8, 6, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk(
      "IHDR",
      encodeUint32(WIDTH),
      encodeUint32(HEIGHT),
      bitDepthAndColorType,
    ),
    encodeChunk("IDAT", deflateSync(rows)),
    encodeChunk("IEND"),
  ]);
}

function encodeChunk(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
