import { printToFileAsync } from "expo-print";
import type { Print } from "../print";

const LETTER_SIZE_POINTS = { width: 612, height: 792 };

export const expoPrint: Print = {
  async createPdf(html) {
    const { uri } = await printToFileAsync({ html, ...LETTER_SIZE_POINTS });
    return uri;
  },
};
