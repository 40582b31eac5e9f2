import { createMemberStore } from '../../store/memberStore';

const EMPTY_DRAFT = { values: { caption: '' }, photos: [] };

export const usePostDraftStore = createMemberStore(() => EMPTY_DRAFT, { storageKey: 'postDraft' });

export function clearPostDraft() {
  usePostDraftStore.setState(EMPTY_DRAFT);
}
