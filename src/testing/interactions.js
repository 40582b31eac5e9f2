import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
