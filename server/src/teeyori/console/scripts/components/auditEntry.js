import { t } from '../i18n.js';
import { createTag } from './detail.js';

// `detailNamespace` is the prefix of the translation keys for an entry's `detail`.
export const AUDIT_ACTIONS = {
  approve_verification: { tone: 'success' },
  reject_verification: { tone: 'warning', detailNamespace: 'rejectionReason' },
  suspend: { tone: 'danger', detailNamespace: 'reportReason' },
  reinstate: { tone: 'success' },
  remove_post: { tone: 'warning', detailNamespace: 'reportReason' },
  dismiss: { tone: 'neutral', detailNamespace: 'reportReason' },
  read_id_image: { tone: 'neutral', detailNamespace: 'image' },
};

export function createActionTag({ action }) {
  return createTag(t(`auditAction.${action}`), AUDIT_ACTIONS[action].tone);
}

export function formatEntryDetail({ action, detail }) {
  return detail && t(`${AUDIT_ACTIONS[action].detailNamespace}.${detail}`);
}
