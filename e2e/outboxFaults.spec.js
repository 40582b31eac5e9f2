// Runs the app's outbox and socket client in Node, against the real server.
import { openSocket } from '../src/api/socketClient';
import { openOutbox } from '../src/features/chat/outbox';
import { startSession } from '../src/store/sessionStore';
import { test as baseTest, expect, matchMembers } from './support';
import { startFaultProxy } from './support/faultProxy';

const MESSAGE_COUNT = 1000;
const PROGRESS_POLLING = { timeout: 150_000, intervals: [10] };

const test = baseTest.extend({
  sender: async ({ createMember }, provide) => provide(await createMember()),

  /** Connects the app's socket as `sender`, through a proxy that injects faults. */
  faultCounts: async ({ sender, server }, provide) => {
    const proxy = await startFaultProxy({ serverPort: server.port, seed: 72, faultRate: 0.015 });
    startSession(sender.tokens);
    const closeSocket = openSocket(proxy.url);
    await provide(proxy.faultCounts);
    closeSocket();
    proxy.close();
  },
});

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

async function fetchAllBodies(member, matchId) {
  const bodies = [];
  let cursor;
  do {
    const params = { cursor, limit: 100 };
    const { items, nextCursor } = await member.api.get(`/matches/${matchId}/messages`, { params });
    bodies.push(...items.map((message) => message.body));
    cursor = nextCursor;
  } while (cursor);
  return bodies.reverse();
}

test('1,000 messages arrive once and in order despite network faults and restarts', async ({
  createMember,
  faultCounts,
  sender,
  server,
}) => {
  test.slow();
  const recipient = await createMember({ gender: 'man' });
  const match = await matchMembers(sender, recipient);
  const bodies = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index + 1}`);
  const acknowledgements = [];
  const storageErrors = [];
  const state = {};
  const outboxOptions = {
    userId: sender.userId,
    storage: createMemoryStorage(),
    onChange: (change) => Object.assign(state, change),
    onAcknowledge: (acknowledgement) => acknowledgements.push(acknowledgement),
    onError: (error) => storageErrors.push(error),
  };
  const waitForAcknowledgements = (count) =>
    expect.poll(() => acknowledgements.length, PROGRESS_POLLING).toBeGreaterThanOrEqual(count);

  const outbox = openOutbox(outboxOptions);
  await Promise.all(bodies.map((body) => outbox.enqueue(match.id, body)));
  for (const count of [300, 600]) {
    await waitForAcknowledgements(count);
    await server.stop();
    await server.start();
  }
  await waitForAcknowledgements(800);
  outbox.close();
  const restoredOutbox = openOutbox(outboxOptions);
  await expect.poll(() => state.messages.length, PROGRESS_POLLING).toBe(0);
  restoredOutbox.close();

  expect(await fetchAllBodies(recipient, match.id)).toEqual(bodies);
  expect(storageErrors).toEqual([]);
  expect(faultCounts.lostAcknowledgements).toBeGreaterThan(5);
  expect(faultCounts.lostRequests).toBeGreaterThan(5);
});
