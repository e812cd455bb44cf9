import { File, Paths } from "expo-file-system";
import { androidExpoGoDeviceServices } from "./androidExpoGo";

jest.mock("@/services/device/expo/deviceServices", () => ({}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-print", () => ({
  printToFileAsync: async ({ base64 }: { base64: boolean }) => ({
    uri: "file:///expo-go/cache/Print/pages.pdf",
    base64: base64 ? btoa("%PDF-1.4") : undefined,
  }),
}));

test("the printed PDF is written inside the project's cache directory", async () => {
  const uri = await androidExpoGoDeviceServices.print.createPdf("<p>Page</p>");

  expect(uri).toContain(Paths.cache.uri);
  expect(await new File(uri).text()).toBe("%PDF-1.4");
});
