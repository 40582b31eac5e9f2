import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../testing';
import { buildSubscription, NO_SUBSCRIPTION } from '../testing';
import { SubscriptionRow } from './SubscriptionRow';

test.each([
  { ...NO_SUBSCRIPTION, summary: 'See plans' },
  { state: 'active', hasPremium: true, summary: 'Renews Jul 9' },
  { state: 'active', hasPremium: false, summary: 'Renewing' },
  { state: 'canceled_active', hasPremium: true, summary: 'Ends Jul 9' },
  { state: 'canceled_active', hasPremium: false, summary: 'Expired' },
  { state: 'past_due', hasPremium: false, summary: 'Payment failed' },
  { state: 'expired', hasPremium: false, summary: 'Expired' },
])(
  'shows $summary for state $state with hasPremium $hasPremium',
  async ({ summary, ...fields }) => {
    fakeApi.on('GET /me/subscription', buildSubscription(fields));

    await renderScreen(() => <SubscriptionRow onPress={() => {}} />);

    expect(await screen.findByRole('button', { name: `Premium, ${summary}` })).toBeOnTheScreen();
  },
);
