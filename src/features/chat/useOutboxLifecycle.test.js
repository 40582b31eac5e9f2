import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';

import { endSession, useSessionStore } from '../../store/sessionStore';
import { fakeNetwork } from '../../testing';
import { renderConversation, serveConversation, submitMessage } from './testing';

test.each([
  { action: 'keeps', reason: 'expired', expectedBodies: ['Before', 'After'] },
  { action: 'discards', reason: 'voluntary', expectedBodies: ['After'] },
  { action: 'discards', reason: 'deleted', expectedBodies: ['After'] },
])('the sign-out reason $reason $action unsent messages', async ({ reason, expectedBodies }) => {
  const server = serveConversation();
  const { user } = await renderConversation(server);
  await fakeNetwork.setOnline(false);
  await submitMessage(user, 'Before');
  await screen.findByText('Waiting to send');

  await act(() => endSession(reason));
  await cleanupAsync();
  useSessionStore.setState({ status: 'restoring' });
  await fakeNetwork.setOnline(true);
  await renderConversation(server);
  await submitMessage(user, 'After');

  await waitFor(() => expect(server.messages.map(({ body }) => body)).toEqual(expectedBodies));
});
