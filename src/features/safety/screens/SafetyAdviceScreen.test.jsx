import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderScreen } from '../../../testing';
import { SafetyAdviceScreen } from './SafetyAdviceScreen';

test('encodes the number sign of a short code for the dialer', async () => {
  const { user } = await renderScreen(SafetyAdviceScreen);

  await pressButton(user, /^Police advice line/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:%239110');
});

test('shows the number when the device cannot place calls', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity handles tel:110'));
  const { user } = await renderScreen(SafetyAdviceScreen);

  await pressButton(user, /^Police,/);

  expect(await screen.findByText(/dial 110 from any phone/)).toBeOnTheScreen();
});
