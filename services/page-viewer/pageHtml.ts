import type { PageImage } from "@/api/generated/types.gen";

/** What the page posts when its first image shows, and when either image fails. */
export const PAGE_MESSAGES = { visible: "visible", failed: "failed" } as const;

function escapeAttribute(value: string): string {
  return value.replace(
    /[&"<>]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** Builds a page that fills its view with the small image, then covers it with the large one. */
export function buildPageHtml({
  imageUrl,
  zoomImageUrl,
}: Pick<PageImage, "imageUrl" | "zoomImageUrl">): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>
html, body { height: 100%; margin: 0; overflow: hidden }
img { position: absolute; width: 100%; height: 100% }
</style>
</head>
<body>
<img id="small" alt="" data-src="${escapeAttribute(imageUrl)}" hidden>
<img id="large" alt="" data-src="${escapeAttribute(zoomImageUrl)}" hidden>
<script>
const postStatus = (status) => window.ReactNativeWebView.postMessage(status);
const showImage = (id) => new Promise((resolve, reject) => {
  const image = document.getElementById(id);
  image.onload = () => { image.hidden = false; resolve(); };
  image.onerror = reject;
  image.src = image.dataset.src;
});
showImage("small")
  .then(() => postStatus("${PAGE_MESSAGES.visible}"))
  .then(() => showImage("large"))
  .catch(() => postStatus("${PAGE_MESSAGES.failed}"));
</script>
</body>
</html>`;
}
