import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderComponent } from '../testing';
import { showErrorToast, showToast } from './toast';

test('shows the localized text of an error', async () => {
  await renderComponent(<View />);

  await act(async () => showErrorToast({ code: 'timeout' }));

  expect(screen.getByText('That took too long. Please try again.')).toBeOnTheScreen();
});

test('calls onRetry from the Retry action', async () => {
  const onRetry = jest.fn();
  const { user } = await renderComponent(<View />);
  await act(async () => showErrorToast({ code: 'timeout' }, { onRetry }));

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('hides after its action is pressed', async () => {
  const { user } = await renderComponent(<View />);
  await act(async () => showToast('Skipped', { action: { label: 'Undo', onPress: jest.fn() } }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByText('Skipped')).not.toBeOnTheScreen();
});
