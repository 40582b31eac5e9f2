import { useTranslation } from 'react-i18next';

import { Header, IconButton } from '../../../components';
import { formatList } from '../../../i18n';
import { countActiveFilters } from '../filters';

export function CandidatesHeader({ filters, onOpenCalendar, onOpenFilters }) {
  const { t } = useTranslation('candidates');
  const filterCount = countActiveFilters(filters);
  const region = formatList(filters.prefectures.map((code) => t(`golf:prefectures.${code}`)));

  return (
    <Header
      isProminent
      title={t('title')}
      subtitle={region || t('filters.anyRegion')}
      left={
        <IconButton icon="calendar-month-outline" label={t('calendar')} onPress={onOpenCalendar} />
      }
      right={
        <IconButton
          icon="tune-variant"
          label={
            filterCount > 0 ? t('filters.titleWithCount', { filterCount }) : t('filters.title')
          }
          badgeCount={filterCount}
          onPress={onOpenFilters}
        />
      }
    />
  );
}
