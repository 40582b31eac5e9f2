import { createElement } from '../dom.js';
import { createShortcutHint } from './button.js';

const SHORTCUTS = '123456789';

/** A group of radio buttons for `options` (`{value, label}`), with the digits as shortcuts. */
export function createChipGroup({ name, legend, options, initialValue, onChange }) {
  const chips = options.map(({ value, label }, index) => {
    const shortcut = SHORTCUTS[index];
    const input = createElement('input', {
      type: 'radio',
      name,
      checked: value === initialValue,
      'aria-keyshortcuts': shortcut,
      onChange: () => onChange(value),
    });
    const hint = shortcut && createShortcutHint(shortcut);
    return createElement('label', { class: 'chip' }, input, hint, label);
  });
  return createElement(
    'fieldset',
    { class: 'chip-group' },
    createElement('legend', {}, legend),
    chips,
  );
}
