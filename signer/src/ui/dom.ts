export type Child = Node | string | false | null | undefined;
type Attributes = Record<string, string | number | undefined>;

/** Strings in `children` become text nodes, so they are never parsed as HTML. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Attributes = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== undefined) element.setAttribute(name, String(value));
  }
  setChildren(element, ...children);
  return element;
}

export function setChildren(parent: Element, ...children: Child[]): void {
  parent.replaceChildren(
    ...children.filter((child): child is Node | string => Boolean(child)),
  );
}

/** Leaves unchanged text alone, so that a live region does not repeat it. */
export function setText(element: Element, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

/** Returns an element of the server-rendered HTML. */
export function getElement<Type extends HTMLElement = HTMLElement>(
  id: string,
): Type {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with id "${id}"`);
  return element as Type;
}
