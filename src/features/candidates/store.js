import { createMemberStore } from '../../store/memberStore';
import { UNRESTRICTED_FILTERS } from './filters';

export const useSearchStore = createMemberStore(
  (set) => ({
    filters: UNRESTRICTED_FILTERS,
    /** Null for any day. The stored day can have passed, or have been unmarked, since. */
    selectedDay: null,
    setFilters: (filters) => set({ filters }),
    selectDay: (selectedDay) => set({ selectedDay }),
  }),
  { storageKey: 'search' },
);

/** Narrows Discover to the members who are free on any of the member's marked days. */
export function searchOwnDays() {
  useSearchStore.setState(({ filters }) => ({
    filters: { ...filters, requireAvailabilityOverlap: true },
    selectedDay: null,
  }));
}
