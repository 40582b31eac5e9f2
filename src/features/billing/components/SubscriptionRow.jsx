import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { formatDay } from '../../../i18n';
import { getJapanDay } from '../../../utils/days';
import { useSubscription } from '../queries';
import { getDisplayState } from '../subscription';

/** The entry to Plans. Show it to men only. */
export function SubscriptionRow({ onPress }) {
  const { t } = useTranslation('billing');
  const { data: subscription } = useSubscription();
  const periodEnd = subscription?.currentPeriodEnd;
  const day = periodEnd && formatDay(getJapanDay(periodEnd), 'monthDay');

  return (
    <ListRow
      icon="crown-outline"
      title={t('title')}
      value={subscription && t(`states.${getDisplayState(subscription)}.summary`, { day })}
      onPress={onPress}
    />
  );
}
