import { useTranslation } from 'react-i18next';

import { Notice, useIsCompactLayout } from '../../../components';
import { formatDay } from '../../../i18n';
import { getJapanDay } from '../../../utils/days';
import { getCurrentPlan, getDisplayState } from '../subscription';
import { CurrentPlanCard } from './CurrentPlanCard';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumHero } from './PremiumHero';

/** What precedes the plans. The hero and the benefits appear only where the plans stay visible. */
export function SubscriptionOverview({ subscription, verification, onOpenVerification }) {
  const { t } = useTranslation('billing');
  const state = getDisplayState(subscription);
  const hasPlan = getCurrentPlan(subscription) !== null;
  const isVerified = verification === 'approved';
  const isCompact = useIsCompactLayout();
  const verificationKey = verification === 'pending' ? 'inReview' : 'required';

  return (
    <>
      {isVerified && !hasPlan && !isCompact && <PremiumHero title={t('headline')} />}
      {!isVerified && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          title={t('verification.title')}
          message={t(`verification.${verificationKey}.message`)}
          actionLabel={t(`verification.${verificationKey}.action`)}
          onAction={onOpenVerification}
        />
      )}
      {hasPlan && <CurrentPlanCard subscription={subscription} />}
      {state === 'none' && (isVerified || !isCompact) && <PremiumBenefits />}
      {state === 'expired' && (
        <Notice
          title={t('states.expired.title', {
            day: formatDay(getJapanDay(subscription.currentPeriodEnd), 'long'),
          })}
          message={t('states.expired.message')}
        />
      )}
    </>
  );
}
