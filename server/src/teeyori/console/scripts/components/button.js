import { createElement } from '../dom.js';
import { createIcon } from './icon.js';

export function createShortcutHint(shortcut) {
  return createElement('kbd', { 'aria-hidden': true }, shortcut);
}

/** `variant` is `outline`, `primary`, `tinted`, `danger` or `text`. */
export function createButton({ label, icon, shortcut, variant = 'outline', ...attributes }) {
  return createElement(
    'button',
    { type: 'button', class: `button ${variant}`, 'aria-keyshortcuts': shortcut, ...attributes },
    icon && createIcon(icon),
    label,
    shortcut && createShortcutHint(shortcut),
  );
}

export function createIconButton({ label, ...options }) {
  return createButton({ variant: 'icon-only', 'aria-label': label, title: label, ...options });
}

/** Runs `action` while `button` shows progress. A call during that time is ignored. */
export async function runWithProgress(button, action) {
  if (button.ariaBusy) {
    return;
  }
  button.ariaBusy = 'true';
  try {
    await action();
  } finally {
    button.ariaBusy = null;
  }
}
