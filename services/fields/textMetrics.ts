// React Native cannot measure text synchronously, and a markup must have the
// same size here as in the sealed PDF, so these are Inter Regular's own metrics.
const UNITS_PER_EM = 2048;
const ASCENT = 1984;
const DESCENT = 494;
const FIRST_ASCII_CODE = 32;

// biome-ignore format: 16 characters a row, from the space to the tilde
const ASCII_ADVANCES = [
  576, 589, 954, 1297, 1314, 2011, 1319, 614, 747, 747, 1026, 1355, 590, 942, 590, 738,
  1292, 833, 1249, 1265, 1323, 1215, 1270, 1159, 1267, 1270, 590, 618, 1355, 1355, 1355, 1047,
  1978, 1413, 1340, 1496, 1478, 1231, 1209, 1528, 1522, 550, 1169, 1376, 1158, 1850, 1543, 1566,
  1308, 1566, 1318, 1314, 1322, 1524, 1413, 2018, 1397, 1390, 1288, 747, 738, 747, 965, 934,
  661, 1150, 1254, 1170, 1254, 1194, 758, 1256, 1211, 496, 496, 1124, 496, 1794, 1210, 1228,
  1254, 1254, 771, 1081, 670, 1211, 1151, 1676, 1118, 1151, 1131, 873, 681, 873, 1355,
];

/** What phone keyboards substitute while typing, and currency signs. */
const SYMBOL_ADVANCES: Record<string, number> = {
  "‘": 534,
  "’": 534,
  "“": 902,
  "”": 902,
  "–": 1024,
  "—": 2048,
  "…": 1770,
  "€": 1365,
  "£": 1251,
};

const AVERAGE_ADVANCE = 1300;
/** CJK characters and emoji, from this code point on, are one em wide. */
const FIRST_WIDE_CODE = 0x2e80;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** How far the baseline is below the middle of a line, in em. */
export const BASELINE_OFFSET = (ASCENT - DESCENT) / 2 / UNITS_PER_EM;

function getAdvance(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return (
    ASCII_ADVANCES[code - FIRST_ASCII_CODE] ??
    SYMBOL_ADVANCES[character] ??
    (code >= FIRST_WIDE_CODE ? UNITS_PER_EM : AVERAGE_ADVANCE)
  );
}

/** Returns the width of one line in em, without kerning. */
export function measureLine(line: string): number {
  const characters = [
    ...line.normalize("NFD").replace(COMBINING_MARKS, "").normalize("NFC"),
  ];
  return (
    characters.reduce((sum, character) => sum + getAdvance(character), 0) /
    UNITS_PER_EM
  );
}
