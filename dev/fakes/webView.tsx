import { type ReactElement, useEffect, useRef } from "react";
import type { WebViewProps } from "@/services/device/webView";

const MESSAGE_BRIDGE =
  '<script>window.ReactNativeWebView={postMessage:(message)=>parent.postMessage(message,"*")}</script>';

/** An iframe in place of react-native-webview, which has no browser build. */
export function BrowserWebView({
  source,
  title,
  onLoad,
  onMessage,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage?.(event.data);
      }
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  const content =
    "url" in source
      ? { src: source.url }
      : { srcDoc: source.html.replace("<head>", `<head>${MESSAGE_BRIDGE}`) };

  return (
    <iframe
      ref={frameRef}
      title={title}
      onLoad={onLoad}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
      {...content}
    />
  );
}
