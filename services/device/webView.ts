import type { ComponentType } from "react";

export type WebViewSource = { html: string } | { url: string };

export type WebViewProps = {
  source: WebViewSource;
  /** The accessible name of the content. */
  title: string;
  onLoad?: () => void;
  /** The content failed to load, or the system ended its renderer process. */
  onError?: () => void;
  /** Receives what `html` passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
};

/**
 * Fills its parent and persists no cookies, storage or cache. `html` cannot
 * scroll, zoom or navigate; a `url` can navigate only within its origin.
 */
export type WebViewComponent = ComponentType<WebViewProps>;

export function isNavigationAllowed(
  source: WebViewSource,
  targetUrl: string,
): boolean {
  return "url" in source
    ? targetUrl.startsWith(`${new URL(source.url).origin}/`)
    : targetUrl === "about:blank";
}
