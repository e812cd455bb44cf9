import { buildPageHtml } from "./pageHtml";

test("an image URL stays inside its attribute", () => {
  const html = buildPageHtml({
    imageUrl: '/a?b&c"><b>',
    zoomImageUrl: "/large",
  });
  expect(html).toContain('data-src="/a?b&#38;c&#34;&#62;&#60;b&#62;"');
});
