import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../routes/names';
import {
  buildCurrentUser,
  buildId,
  buildPage,
  buildPublicProfile,
  fakeApi,
  fakeSocket,
  pressButton,
  renderScreen,
} from '../../testing';
import { useChatEvents } from './events';
import { ConversationScreen } from './screens/ConversationScreen';

export const currentUser = buildCurrentUser();

/** Builds an open match with Kenta. `profile` is merged into his profile. */
export function buildMatch({ profile: profileOverrides, ...overrides } = {}) {
  const profile = buildPublicProfile({ relationship: 'matched', ...profileOverrides });
  const createdAt = new Date().toISOString();
  return {
    id: buildId(),
    partner: { userId: profile.userId, nickname: profile.nickname, profile },
    createdAt,
    lastActivityAt: createdAt,
    isClosed: false,
    isAcknowledged: true,
    lastMessage: null,
    unreadCount: 0,
    readSequence: 0,
    partnerReadSequence: 0,
    sendRestrictions: [],
    ...overrides,
  };
}

export function buildClosedMatch({ nickname = 'Kenta' } = {}) {
  return buildMatch({
    partner: { userId: buildId(), nickname, profile: null },
    isClosed: true,
    sendRestrictions: ['closed'],
  });
}

/** Builds a message from the partner of `match`. */
export function buildMessage(match, overrides) {
  return {
    id: buildId(),
    matchId: match.id,
    sequence: 1,
    senderId: match.partner.userId,
    clientId: buildId(),
    body: 'Tee time Saturday?',
    roundId: null,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

/** Answers the routes and the `message:send` event of one match, as the server does. */
export function serveConversation(match = buildMatch()) {
  const messages = [];

  function storeMessage(fields) {
    messages.push(buildMessage(match, { sequence: messages.length + 1, ...fields }));
    return messages.at(-1);
  }

  function acceptSend({ clientId, body }) {
    const repeatedMessage = messages.find((message) => message.clientId === clientId);
    return {
      message: repeatedMessage ?? storeMessage({ senderId: currentUser.id, clientId, body }),
    };
  }

  function listMessages({ query: { cursor, afterSequence = 0, limit } }) {
    const remaining = messages.slice(afterSequence, cursor ? Number(cursor) - 1 : undefined);
    const items = remaining.slice(-limit).reverse();
    const nextCursor = remaining.length > limit ? String(items.at(-1).sequence) : null;
    return buildPage(items, { nextCursor });
  }

  fakeApi.on(`GET /matches/${match.id}`, () => ({
    ...match,
    lastMessage: messages.at(-1) ?? null,
  }));
  fakeApi.on(`GET /matches/${match.id}/messages`, listMessages);
  fakeApi.on(`PUT /matches/${match.id}/read-position`, null);
  fakeSocket.on('message:send', acceptSend);
  return { match, messages, storeMessage, acceptSend, listMessages };
}

/** Stores the messages "1" to `messageCount`, counting on from those that `server` has. */
export function storeNumberedMessages(server, messageCount) {
  for (let count = 0; count < messageCount; count += 1) {
    server.storeMessage({ body: String(server.messages.length + 1) });
  }
}

export async function renderConversation({ match }, options) {
  const result = await renderScreen(ConversationScreen, {
    routeName: ROUTES.CONVERSATION,
    params: { matchId: match.id },
    currentUser,
    useEvents: useChatEvents,
    ...options,
  });
  await screen.findByLabelText('Messages');
  return result;
}

export async function submitMessage(user, body) {
  await user.paste(screen.getByLabelText('Message'), body);
  await pressButton(user, 'Send');
}
