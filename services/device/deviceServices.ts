import type { Haptics } from "./haptics";
import type { MediaServices } from "./media";
import type { Network } from "./network";
import type { Push } from "./push";
import type { SecureStore } from "./secureStore";
import type { Settings } from "./settings";
import type { WebViewComponent } from "./webView";

/** Everything that needs a phone. The entry point passes an implementation to `App`. */
export type DeviceServices = MediaServices & {
  haptics: Haptics;
  network: Network;
  push: Push;
  secureStore: SecureStore;
  settings: Settings;
  WebView: WebViewComponent;
};
