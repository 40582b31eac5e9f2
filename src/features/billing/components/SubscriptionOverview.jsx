import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { formatDay } from '../../../i18n';
import { getJapanDay } from '../../../utils/days';
import { getCurrentPlan, getDisplayState } from '../subscription';
import { CurrentPlanCard } from './CurrentPlanCard';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumHero } from './PremiumHero';

/** The member's plan or the benefits of one, and whatever else prevents sending. */
export function SubscriptionOverview({ subscription, verification, onOpenVerification }) {
  const { t } = useTranslation('billing');
  const hasPlan = getCurrentPlan(subscription) !== null;
  const hasExpired = getDisplayState(subscription) === 'expired';
  const isVerified = verification === 'approved';
  const verificationKey = verification === 'pending' ? 'inReview' : 'required';

  return (
    <>
      {hasPlan ? (
        <CurrentPlanCard subscription={subscription} />
      ) : (
        <PremiumHero title={t('headline')} isCompact={hasExpired || !isVerified} />
      )}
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
      {hasExpired && (
        <Notice
          title={t('states.expired.title', {
            day: formatDay(getJapanDay(subscription.currentPeriodEnd), 'long'),
          })}
          message={t('states.expired.message')}
        />
      )}
      {!hasPlan && <PremiumBenefits />}
    </>
  );
}
