import { createElement } from '../dom.js';
import { t } from '../i18n.js';

export function createBrand() {
  return createElement(
    'div',
    { class: 'brand' },
    createElement('img', { src: 'logo.svg', alt: '' }),
    createElement('strong', {}, 'Teeyori'),
    createElement('span', { class: 'caption' }, t('console')),
  );
}
