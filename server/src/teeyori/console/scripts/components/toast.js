import { createElement } from '../dom.js';
import { getErrorMessage } from '../i18n.js';
import { createIcon } from './icon.js';

const SUCCESS_DURATION_MS = 4000;
const ERROR_DURATION_MS = 8000;

function showToast({ type, icon, message, durationMs }) {
  const toast = createElement('p', { class: `toast ${type}` }, createIcon(icon), message);
  document.getElementById('toasts').replaceChildren(toast);
  setTimeout(() => toast.remove(), durationMs);
}

export function showSuccessToast(message) {
  showToast({ type: 'success', icon: 'check', message, durationMs: SUCCESS_DURATION_MS });
}

export function showErrorToast(error) {
  const message = getErrorMessage(error);
  showToast({ type: 'error', icon: 'alert', message, durationMs: ERROR_DURATION_MS });
}
