import { shareAsync } from "expo-sharing";
import type { Share } from "../share";

export const expoShare: Share = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
