import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { clearAvailability, fetchAvailability, setAvailability } from '../../api/availability';
import { reloadAvailabilityQueries } from '../../api/availabilityCache';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { showToast } from '../../components';
import { formatDay, getErrorMessage, i18n } from '../../i18n';

// An edit is `{day, slot}`, where a null slot unmarks the day. Only saved edits reach the query
// cache. Pending ones are applied on top of it, so a failed edit needs no rollback.
const PENDING_EDITS_FILTER = { mutationKey: queryKeys.availability, status: 'pending' };

function getEdit(mutation) {
  return mutation.state.variables;
}

function applyEdit(availability, edit) {
  const earlierDays = availability.filter(({ day }) => day < edit.day);
  const laterDays = availability.filter(({ day }) => day > edit.day);
  return edit.slot ? [...earlierDays, edit, ...laterDays] : [...earlierDays, ...laterDays];
}

/** Reads the caches, because a second tap can arrive before the first one has rendered. */
function getCurrentSlot(day) {
  const pendingEdits = queryClient.getMutationCache().findAll(PENDING_EDITS_FILTER).map(getEdit);
  return pendingEdits
    .reduce(applyEdit, queryClient.getQueryData(queryKeys.availability))
    .find((availableDay) => availableDay.day === day)?.slot;
}

function saveEdit({ day, slot }) {
  return slot ? setAvailability(day, slot) : clearAvailability(day);
}

function handleEditSuccess(_response, edit) {
  queryClient.setQueryData(queryKeys.availability, (saved) => saved && applyEdit(saved, edit));
  // A reload alone keeps the top cards of Discover, which the new ranking can replace.
  queryClient.resetQueries({ queryKey: queryKeys.candidates });
  reloadAvailabilityQueries();
}

function handleEditError(error, { day }) {
  showToast(getErrorMessage(error), {
    tone: 'error',
    title: i18n.t('availability:saveFailed', { day: formatDay(day) }),
  });
  // The server can have saved an edit whose response was lost.
  queryClient.invalidateQueries({ queryKey: queryKeys.availability, refetchType: 'none' });
}

/** The query of the member's saved days, as `[{day, slot}]` in date order. */
export function useAvailability() {
  return useQuery({ queryKey: queryKeys.availability, queryFn: fetchAvailability });
}

/** Returns `savedAvailability` with the edits that the server has not answered yet. */
export function useOptimisticAvailability(savedAvailability = []) {
  const pendingEdits = useMutationState({ filters: PENDING_EDITS_FILTER, select: getEdit });
  return pendingEdits.reduce(applyEdit, savedAvailability);
}

/** Returns a function that marks `day` with a slot, or unmarks it when it already has that slot. */
export function useSlotToggle(day) {
  const { mutate } = useMutation({
    mutationKey: queryKeys.availability,
    // Edits of one day are sent one at a time, so that the server applies the last tap last.
    scope: { id: `availability:${day}` },
    mutationFn: saveEdit,
    onSuccess: handleEditSuccess,
    onError: handleEditError,
    meta: { hasErrorToast: false },
  });

  return (slot) => mutate({ day, slot: getCurrentSlot(day) === slot ? null : slot });
}
