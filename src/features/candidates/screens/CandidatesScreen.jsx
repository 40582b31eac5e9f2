import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { spacing } from '../../../theme';
import { getToday } from '../../../utils/days';
import { useAvailability } from '../../availability/queries';
import { LikeLimitNotice } from '../../likes/components/LikeLimitNotice';
import {
  useLastSkip,
  useLike,
  usePendingUserIds,
  useSkip,
  useUndoSkip,
} from '../../likes/decisions';
import { ReportSheet } from '../../safety/components/ReportSheet';
import { CandidateDeck } from '../components/CandidateDeck';
import { CandidatesHeader } from '../components/CandidatesHeader';
import { DayRow } from '../components/DayRow';
import { EmptyDeck } from '../components/EmptyDeck';
import { SearchFiltersSheet } from '../components/SearchFiltersSheet';
import { buildSearchParams, getSearchableDays } from '../filters';
import { includesDeck, useDeck } from '../queries';
import { useSearchStore } from '../store';

/** Returns the function that undoes the last skip, or undefined when that was not in this deck. */
function useUndoHandler(searchParams) {
  const lastSkip = useLastSkip();
  const undoSkip = useUndoSkip();
  const canUndo = lastSkip && !undoSkip.isPending && includesDeck(lastSkip.deckKeys, searchParams);

  return canUndo ? () => undoSkip.mutate(lastSkip) : undefined;
}

export function CandidatesScreen({ navigation }) {
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState(null);
  const { filters, selectedDay, setFilters, selectDay } = useSearchStore();
  const { data: availability } = useAvailability();
  const days = getSearchableDays(availability ?? [], getToday());
  const searchParams = buildSearchParams(filters, days.includes(selectedDay) ? selectedDay : null);

  const deckQuery = useDeck(searchParams);
  const mutations = { like: useLike(), skip: useSkip() };
  const undoLastSkip = useUndoHandler(searchParams);
  const pendingUserIds = usePendingUserIds();
  const profiles = deckQuery.data?.items.filter(({ userId }) => !pendingUserIds.includes(userId));

  const openCalendar = () => navigation.navigate(ROUTES.CALENDAR);
  const openFilters = () => setIsFilterSheetOpen(true);

  function applyFilters(nextFilters) {
    setIsFilterSheetOpen(false);
    setFilters(nextFilters);
    if (JSON.stringify(nextFilters) === JSON.stringify(filters)) {
      deckQuery.refetch();
    }
  }

  return (
    <Screen
      edges={['top']}
      header={
        <CandidatesHeader
          filters={filters}
          onOpenCalendar={openCalendar}
          onOpenFilters={openFilters}
        />
      }
    >
      <DayRow
        days={days}
        isLoaded={availability !== undefined}
        selectedDay={searchParams.day}
        onSelectDay={selectDay}
        onOpenCalendar={openCalendar}
      />
      <LikeLimitNotice style={styles.notice} />
      {profiles?.length > 0 ? (
        <CandidateDeck
          profiles={profiles}
          onDecide={(profile, action) => mutations[action].mutateAsync(profile)}
          onUndo={undoLastSkip}
          onOpenProfile={({ userId }) => navigation.navigate(ROUTES.PROFILE_DETAIL, { userId })}
          onReport={({ userId, nickname }) => setReportTarget({ userId, nickname })}
        />
      ) : (
        <EmptyDeck
          query={deckQuery}
          onOpenFilters={openFilters}
          onOpenCalendar={openCalendar}
          onUndo={undoLastSkip}
        />
      )}
      {isFilterSheetOpen && (
        <SearchFiltersSheet
          filters={filters}
          markedDayCount={days.length}
          onApply={applyFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
