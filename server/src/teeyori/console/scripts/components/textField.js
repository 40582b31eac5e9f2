import { createElement } from '../dom.js';

/** A labelled input with its error below it. Typing clears the error. */
export function createTextField({ name, label, ...attributes }) {
  const errorText = createElement('p', { id: `${name}-error`, class: 'error-text', role: 'alert' });
  const input = createElement('input', {
    id: name,
    name,
    'aria-describedby': errorText.id,
    onInput: () => setError(''),
    ...attributes,
  });

  function setError(message) {
    errorText.textContent = message;
    input.ariaInvalid = Boolean(message);
  }

  function showError(message) {
    setError(message);
    input.focus();
  }

  const labelElement = createElement('label', { for: name }, label);
  const element = createElement('div', { class: 'field' }, labelElement, input, errorText);
  return { element, input, showError };
}
