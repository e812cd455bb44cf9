import { createIcon, createIconButton } from "../ui/components";
import { createElement, getElement, setChildren, setText } from "../ui/dom";

type TopBarOptions = {
  title: string;
  pageCount: number;
  onToggleZoom(): void;
  onOpenMenu(): void;
};

type TopBarState = {
  /** Otherwise the bar shows the brand, while the welcome panel shows the title. */
  showsTitle: boolean;
  pageNumber: number;
  isZoomedIn: boolean;
};

/** Adds the title and the controls to the server-rendered bar, and returns its update function. */
export function mountTopBar({
  title,
  pageCount,
  onToggleZoom,
  onOpenMenu,
}: TopBarOptions): (state: TopBarState) => void {
  const bar = getElement("top-bar");
  const position = createElement("p", { class: "caption" });
  const zoomButton = createIconButton("zoom-in", "Zoom in", onToggleZoom);
  bar.append(
    createElement(
      "div",
      { class: "top-bar-title" },
      createElement("h1", { dir: "auto" }, title),
      position,
    ),
    zoomButton,
    createIconButton("ellipsis", "Options", onOpenMenu),
  );

  return ({ showsTitle, pageNumber, isZoomedIn }) => {
    bar.classList.toggle("shows-title", showsTitle);
    setText(position, `Page ${pageNumber} of ${pageCount}`);
    const zoomLabel = isZoomedIn ? "Zoom out" : "Zoom in";
    if (zoomButton.getAttribute("aria-label") === zoomLabel) return;
    zoomButton.setAttribute("aria-label", zoomLabel);
    setChildren(zoomButton, createIcon(isZoomedIn ? "zoom-out" : "zoom-in"));
  };
}
