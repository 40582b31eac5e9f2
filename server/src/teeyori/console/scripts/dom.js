/**
 * Creates an HTML element. A string child becomes a text node, so it is never parsed as markup.
 *
 * An attribute such as `onClick` adds a listener. A false or undefined attribute is omitted, and
 * so is a falsy child.
 */
export function createElement(tagName, attributes = {}, ...children) {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) {
    if (name.startsWith('on')) {
      element.addEventListener(name.slice('on'.length).toLowerCase(), value);
    } else if (value !== false && value !== undefined) {
      element.setAttribute(name, value);
    }
  }
  element.append(...children.flat().filter(Boolean));
  return element;
}

/** Focuses `element` once the caller has attached it to the document. */
export function scheduleFocus(element) {
  queueMicrotask(() => element.focus());
}
