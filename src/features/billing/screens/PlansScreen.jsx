import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../api/useCurrentUser';
import {
  ErrorState,
  Header,
  Notice,
  Screen,
  SectionTitle,
  useRefreshControl,
} from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { ROUTES } from '../../../routes/names';
import { PlanLinks } from '../components/PlanLinks';
import { PlanOptions } from '../components/PlanOptions';
import { PlansSkeleton } from '../components/PlansSkeleton';
import { PurchaseConfirmationSheet } from '../components/PurchaseConfirmationSheet';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { SubscriptionOverview } from '../components/SubscriptionOverview';
import { DEFAULT_PLAN } from '../offers';
import { usePlanOffers, usePurchase, useSubscription } from '../queries';
import { getCurrentPlan } from '../subscription';

/** Returns the query whose skeleton or error fills the screen, or null. */
function findBlockingQuery(subscriptionQuery, offersQuery) {
  if (!subscriptionQuery.data) {
    return subscriptionQuery;
  }
  // A subscriber can see and manage his plan while the store is unreachable.
  const isErrorBlocking = offersQuery.isError && !getCurrentPlan(subscriptionQuery.data);
  return offersQuery.isPending || isErrorBlocking ? offersQuery : null;
}

export function PlansScreen({ navigation }) {
  const { t } = useTranslation('billing');
  const { profile } = useCurrentUser();
  const subscriptionQuery = useSubscription();
  const offersQuery = usePlanOffers();
  const purchase = usePurchase();
  const [pressedPlan, setPressedPlan] = useState(null);
  const scrollRef = useRef(null);
  const refreshControl = useRefreshControl(() =>
    Promise.all([subscriptionQuery.refetch(), offersQuery.refetch()]),
  );
  const header = <Header title={t('title')} onBack={() => navigation.goBack()} />;

  const blockingQuery = findBlockingQuery(subscriptionQuery, offersQuery);
  if (blockingQuery) {
    const { error, refetch } = blockingQuery;
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <PlansSkeleton />}
      </Screen>
    );
  }

  const currentPlan = getCurrentPlan(subscriptionQuery.data);
  const selectedPlan = pressedPlan ?? currentPlan ?? DEFAULT_PLAN;
  const canPurchase = offersQuery.isSuccess && selectedPlan !== currentPlan;
  const offer = canPurchase && offersQuery.data.find(({ plan }) => plan === selectedPlan);

  // For a plan change, the footer appears over the plan that was just pressed.
  function revealPlans() {
    if (currentPlan !== null) {
      scrollRef.current.scrollToEnd();
    }
  }

  function leaveScreen() {
    purchase.reset();
    if (profile.isVerified) {
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.VERIFICATION);
    }
  }

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={header}
      refreshControl={refreshControl}
      footer={
        offer && (
          <PurchaseFooter
            offer={offer}
            isPlanChange={currentPlan !== null}
            purchase={purchase}
            onLayout={revealPlans}
          />
        )
      }
    >
      <SubscriptionOverview
        subscription={subscriptionQuery.data}
        verification={profile.verification}
        onOpenVerification={() => navigation.navigate(ROUTES.VERIFICATION)}
      />
      {currentPlan !== null && <SectionTitle title={t('planChange.title')} />}
      {offersQuery.isError ? (
        <Notice
          tone="danger"
          message={getErrorMessage(offersQuery.error)}
          actionLabel={t('common:actions.retry')}
          onAction={offersQuery.refetch}
        />
      ) : (
        <PlanOptions
          offers={offersQuery.data}
          currentPlan={currentPlan}
          selectedPlan={selectedPlan}
          onSelect={setPressedPlan}
          isDisabled={purchase.isPending || purchase.isAwaitingConfirmation}
        />
      )}
      <PlanLinks
        onOpenDocument={(document) => navigation.navigate(ROUTES.LEGAL_DOCUMENT, { document })}
      />
      <PurchaseConfirmationSheet
        isOpen={purchase.isConfirmed}
        isVerified={profile.isVerified}
        onClose={purchase.reset}
        onContinue={leaveScreen}
      />
    </Screen>
  );
}
