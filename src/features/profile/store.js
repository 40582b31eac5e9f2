import { createMemberStore } from '../../store/memberStore';

/** The progress of Profile Setup. Android can end the app while the camera is open. */
export const useSetupDraftStore = createMemberStore(
  () => ({
    stepIndex: 0,
    /** The form's values, or null before the first change. */
    values: null,
    /** @type {{key: string, thumbnailUrl: string}[]} */
    photos: [],
  }),
  { storageKey: 'profileSetupDraft' },
);

/** Deletes only the stored copy: resetting the state would show step 1 before the screen closes. */
export function clearSetupDraft() {
  useSetupDraftStore.persist.clearStorage();
}
