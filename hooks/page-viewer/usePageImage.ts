import { useMemo, useState } from "react";
import type { PageImage } from "@/api/generated/types.gen";
import type { WebViewSource } from "@/services/device/webView";
import { buildPageHtml, PAGE_MESSAGES } from "@/services/page-viewer/pageHtml";
import type { ViewerPage } from "@/services/page-viewer/rotation";

type LoadState = {
  image: PageImage;
  attempt: number;
  /** Whether at least the small image is on screen. */
  isVisible: boolean;
  hasFailed: boolean;
};

type PageImageState = Omit<LoadState, "image"> & {
  source: WebViewSource;
  /** The clockwise degrees by which the loaded image must be turned. */
  turnDegrees: number;
  handleMessage: (message: string) => void;
  handleError: () => void;
  retryLoad: () => void;
};

function createLoadState(image: PageImage, attempt: number): LoadState {
  return { image, attempt, isVisible: false, hasFailed: false };
}

/** Ignores renewed URLs, which would make the page flash, unless the old ones have failed. */
export function usePageImage(latest: ViewerPage): PageImageState {
  const [{ image, ...state }, setState] = useState(() =>
    createLoadState(latest, 0),
  );
  const source = useMemo(() => ({ html: buildPageHtml(image) }), [image]);

  function retryLoad(): void {
    setState(createLoadState(latest, state.attempt + 1));
  }

  function updateState(changes: Partial<LoadState>): void {
    setState((current) => ({ ...current, ...changes }));
  }

  const isRenewed = latest.imageUrl !== image.imageUrl;
  if (latest.revision !== image.revision || (state.hasFailed && isRenewed))
    retryLoad();

  return {
    ...state,
    source,
    turnDegrees: (latest.displayedRotation ?? latest.rotation) - image.rotation,
    handleMessage: (message) =>
      updateState(
        message === PAGE_MESSAGES.failed
          ? { hasFailed: true }
          : { isVisible: true },
      ),
    handleError: () => updateState({ isVisible: false, hasFailed: true }),
    retryLoad,
  };
}
