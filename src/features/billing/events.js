import { useEffect } from 'react';

import { usePlatform } from '../../platform';
import { reloadSubscription } from './queries';

/** An event of the store causes only a refetch: the server alone changes the subscription. */
export function useBillingEvents() {
  const { billing } = usePlatform();

  useEffect(() => billing.onEvent(reloadSubscription), [billing]);
}
