import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import { appStorage } from '../../../store/storage';
import { navigateTo, pressButton } from '../../../testing';
import { renderConversation, serveConversation, submitMessage } from '../testing';

async function renderWithDraft(draft) {
  const server = serveConversation();
  const { user } = await renderConversation(server);
  await user.paste(screen.getByLabelText('Message'), draft);
  return { server, user };
}

test('sends the trimmed text and clears the field', async () => {
  const server = serveConversation();
  const { user } = await renderConversation(server);

  await submitMessage(user, ' Tee time Saturday?\n');

  await waitFor(() => expect(server.messages).toMatchObject([{ body: 'Tee time Saturday?' }]));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('disables Send for text without a visible character', async () => {
  await renderWithDraft(' \u3000\u200b\n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('hides the counter far from the limit', async () => {
  await renderWithDraft('a'.repeat(899));

  expect(screen.queryByText('899/1000')).not.toBeOnTheScreen();
});

test('accepts 1000 code points', async () => {
  await renderWithDraft('𠮷'.repeat(1000));

  expect(screen.getByText('1000/1000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('keeps 1001 code points in the field, and explains why Send is disabled', async () => {
  await renderWithDraft('𠮷'.repeat(1001));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('𠮷'.repeat(1001));
  expect(screen.getByText('Shorten your message to send it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('keeps a separate draft for each conversation', async () => {
  const { server } = await renderWithDraft('About Saturday');

  await navigateTo(ROUTES.CONVERSATION, { matchId: serveConversation().match.id });
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');

  await navigateTo(ROUTES.CONVERSATION, { matchId: server.match.id });
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('About Saturday');
});

test('restores the text when the outbox cannot store it', async () => {
  const { user } = await renderWithDraft('Tee time Saturday?');
  jest.spyOn(appStorage, 'getItem').mockRejectedValueOnce(new Error('Storage is unavailable'));

  await pressButton(user, 'Send');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Tee time Saturday?');
});
