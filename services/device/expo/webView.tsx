import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import {
  isNavigationAllowed,
  type WebViewProps,
} from "@/services/device/webView";

// The library hands a URL outside this list to other apps, which would let a
// client who holds the agent's phone open its mail or browser.
const ALL_ORIGINS = ["*"];

function ignoreNewWindow(): void {}

export function ExpoWebView({
  source,
  title,
  onLoad,
  onError,
  onMessage,
}: WebViewProps): ReactElement {
  const isInteractive = "url" in source;

  return (
    <WebView<object>
      aria-label={title}
      source={isInteractive ? { uri: source.url } : source}
      incognito
      // `incognito` does not cover localStorage on Android.
      domStorageEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) =>
        isNavigationAllowed(source, url)
      }
      onOpenWindow={ignoreNewWindow}
      allowsLinkPreview={false}
      allowsBackForwardNavigationGestures={isInteractive}
      scrollEnabled={isInteractive}
      setBuiltInZoomControls={isInteractive}
      automaticallyAdjustContentInsets={false}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      onMessage={onMessage && ((event) => onMessage(event.nativeEvent.data))}
    />
  );
}
