import { fetchResource } from './api.js';
import { createElement } from './dom.js';

let counts = {};

function updateBadge(badge) {
  badge.textContent = counts[badge.dataset.countName] || '';
}

/** `countName` is a field of `GET /moderation/queue-counts`. */
export function createCountBadge(countName) {
  const badge = createElement('span', { class: 'count-badge', 'data-count-name': countName });
  updateBadge(badge);
  return badge;
}

/** Updates every badge and resolves to the counts. A failed request keeps the previous counts. */
export async function refreshQueueCounts() {
  counts = await fetchResource('/moderation/queue-counts').catch(() => counts);
  document.querySelectorAll('.count-badge').forEach(updateBadge);
  return counts;
}
