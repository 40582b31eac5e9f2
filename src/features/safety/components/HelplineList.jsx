import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Tag } from '../../../components';
import { openExternalUrl } from '../../../routes/externalUrls';

/* eslint-disable no-restricted-syntax -- Short codes start with `#`, as colour literals do. */
const HELPLINE_NUMBERS = {
  police: '110',
  ambulance: '119',
  policeAdvice: '#9110',
  sexualViolence: '#8891',
};
/* eslint-enable no-restricted-syntax */

export function HelplineList() {
  const { t } = useTranslation('safety', { keyPrefix: 'advice.helplines' });

  function dialNumber(number) {
    openExternalUrl(`tel:${encodeURIComponent(number)}`, t('callFailed', { number }));
  }

  return (
    <ListCard>
      {Object.entries(HELPLINE_NUMBERS).map(([helpline, number]) => (
        <ListRow
          key={helpline}
          title={t(`${helpline}.title`)}
          description={t(`${helpline}.description`)}
          right={<Tag variant="accent" icon="phone-outline" label={number} />}
          accessibilityHint={t('call', { number })}
          onPress={() => dialNumber(number)}
        />
      ))}
    </ListCard>
  );
}
