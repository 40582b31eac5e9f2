import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../testing';
import { Button } from './Button';

test('ignores a second press while the first is in progress', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  const { user } = await renderComponent(<Button label="Save" onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is enabled again when the action has finished', async () => {
  let finishAction;
  const action = new Promise((resolve) => {
    finishAction = resolve;
  });
  const { user } = await renderComponent(<Button label="Save" onPress={() => action} />);
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await act(async () => finishAction());

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('keeps its accessible name while it shows progress', async () => {
  await renderComponent(<Button label="Save" isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
