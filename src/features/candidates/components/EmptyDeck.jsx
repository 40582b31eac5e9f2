import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../../../components';
import { DeckSkeleton } from './CandidateDeck';

/** The state of a deck without cards: loading, failed, or at the end of the ranking. */
export function EmptyDeck({ query, onOpenFilters, onOpenCalendar, onUndo }) {
  const { t } = useTranslation('candidates');
  const isExhausted = query.data?.hasMore === false;

  if (isExhausted) {
    return (
      <EmptyState
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.changeFilters'), onPress: onOpenFilters }}
        secondaryAction={
          onUndo
            ? { label: t('undoSkip'), icon: 'undo-variant', onPress: onUndo }
            : { label: t('empty.addDays'), onPress: onOpenCalendar }
        }
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <DeckSkeleton />;
}
