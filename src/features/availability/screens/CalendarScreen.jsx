import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  QueryState,
  Screen,
  Text,
  useRefreshControl,
  useIsCompactLayout,
} from '../../../components';
import { ROUTES } from '../../../routes/names';
import { getToday } from '../../../utils/days';
import { getSearchableDays } from '../../candidates/filters';
import { searchOwnDays } from '../../candidates/store';
import { RoundDetailSheet } from '../../rounds/components/RoundDetailSheet';
import { UpcomingRoundList } from '../../rounds/components/UpcomingRoundList';
import { useUpcomingRounds } from '../../rounds/queries';
import { AvailabilityEditor } from '../components/AvailabilityEditor';
import { CalendarSkeleton } from '../components/CalendarSkeleton';
import { useAvailability, useOptimisticAvailability } from '../queries';

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation('availability');
  const availabilityQuery = useAvailability();
  const availability = useOptimisticAvailability(availabilityQuery.data);
  const roundsQuery = useUpcomingRounds();
  const rounds = roundsQuery.data ?? [];
  const [selectedRoundId, setSelectedRoundId] = useState(null);
  const selectedRound = rounds.find(({ id }) => id === selectedRoundId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([availabilityQuery.refetch(), roundsQuery.refetch()]),
  );
  // In a short window, a footer would cover the slot selector.
  const isCompact = useIsCompactLayout();
  const searchButton = availabilityQuery.data && (
    <PartnerSearchButton availability={availability} navigation={navigation} />
  );

  function openConversation() {
    setSelectedRoundId(null);
    navigation.navigate(ROUTES.CONVERSATION, { matchId: selectedRound.matchId });
  }

  return (
    <Screen
      isScrollable={!availabilityQuery.isLoadingError}
      refreshControl={refreshControl}
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
      footer={!isCompact && searchButton}
    >
      <QueryState query={availabilityQuery} skeleton={<CalendarSkeleton />}>
        {() => (
          <>
            <AvailabilityEditor
              availability={availability}
              rounds={rounds}
              onRoundPress={setSelectedRoundId}
            />
            <UpcomingRoundList query={roundsQuery} onRoundPress={setSelectedRoundId} />
          </>
        )}
      </QueryState>
      {isCompact && searchButton}
      {selectedRound && (
        <RoundDetailSheet
          round={selectedRound}
          partner={selectedRound.partner}
          onClose={() => setSelectedRoundId(null)}
          onOpenChat={openConversation}
        />
      )}
    </Screen>
  );
}

function PartnerSearchButton({ availability, navigation }) {
  const { t } = useTranslation('availability');
  const hasSearchableDays = getSearchableDays(availability, getToday()).length > 0;

  function showAvailableCandidates() {
    searchOwnDays();
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.CANDIDATES });
  }

  return (
    <>
      {!hasSearchableDays && (
        <Text variant="caption" color="textMuted" align="center">
          {t('findPartnersHint')}
        </Text>
      )}
      <Button
        label={t('findPartners')}
        isDisabled={!hasSearchableDays}
        onPress={showAvailableCandidates}
      />
    </>
  );
}
