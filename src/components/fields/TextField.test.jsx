import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderComponent } from '../testing';
import { TextField } from './TextField';

test('accepts text above the character limit', async () => {
  const onChangeText = jest.fn();
  const { user } = await renderComponent(
    <TextField label="Bio" value="" characterLimit={3} onChangeText={onChangeText} />,
  );

  await user.type(screen.getByLabelText('Bio'), 'golf');

  expect(onChangeText).toHaveBeenLastCalledWith('golf');
});

test('counts code points after trimming', async () => {
  await renderComponent(<TextField label="Nickname" value=" 𠮷田 " characterLimit={20} />);

  expect(screen.getByText('2/20')).toBeOnTheScreen();
});

test('shows a value that its parent sets', async () => {
  await renderComponent(<TextField label="Bio" value="Draft" />);

  await screen.rerenderAsync(<TextField label="Bio" value="Restored" />);

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Restored');
});

test('announces its error', async () => {
  await renderComponent(<TextField label="Bio" value="" hint="Optional" error="Too long." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too long.');
});

test('requests an announcement of its error only on iOS', async () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await renderComponent(<TextField label="Bio" value="" error="Too long." />);

  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.select({ ios: ['Too long.'], android: [] }));
});

test('reveals a password on request', async () => {
  const { user } = await renderComponent(<TextField label="Password" value="secret" isPassword />);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
