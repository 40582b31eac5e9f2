// The parts of a detail pane.
import { createElement } from '../dom.js';
import { t } from '../i18n.js';

/** Scrollable `sections` above a fixed `footer`. */
export function createDetail(sections, footer) {
  const body = createElement('div', { class: 'detail-body' }, sections);
  return createElement('section', { class: 'detail' }, body, footer);
}

/** `tone` is `neutral`, `success`, `warning` or `danger`. */
export function createTag(label, tone) {
  return createElement('span', { class: `tag ${tone}` }, label);
}

/** `facts` is a list of `[label, value]`. */
export function createFactList(facts) {
  const items = facts.map(([label, value]) =>
    createElement('div', {}, createElement('dt', {}, label), createElement('dd', {}, value)),
  );
  return createElement('dl', { class: 'facts' }, items);
}

/** Thumbnails that open their photo in a new tab. */
export function createPhotoGrid(photos) {
  const links = photos.map(({ url, thumbnailUrl }, index) =>
    createElement(
      'a',
      { href: url, target: '_blank' },
      createElement('img', { src: thumbnailUrl, alt: t('photo', index + 1) }),
    ),
  );
  return createElement('div', { class: 'photo-grid' }, links);
}

export function createMemberText(text) {
  return text && createElement('p', { class: 'member-text' }, text);
}
