// A control declares its shortcut in `aria-keyshortcuts`. Pressing that key clicks the control.

const TEXT_FIELD_SELECTOR = 'input:not([type="radio"])';

export function handleShortcutKey(event) {
  // A held-down Enter would click whichever button gets the focus, such as a dialog's.
  if (event.repeat && event.key === 'Enter') {
    event.preventDefault();
  }
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  if (event.repeat || hasModifier || event.target.matches(TEXT_FIELD_SELECTOR)) {
    return;
  }
  const scope = document.querySelector('dialog[open]') ?? document;
  const control = scope.querySelector(`[aria-keyshortcuts="${CSS.escape(event.key)}" i]`);
  if (control) {
    event.preventDefault();
    control.click();
  }
}
