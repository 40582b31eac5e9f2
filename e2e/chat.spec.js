import { expect, goOffline, goOnline, purchasePremium, sendMessage, test } from './support';
import { createMatchedPair, openConversation, submitMessage } from './support/chat';
import { createAcceptedRound, proposeRound } from './support/rounds';

/** Sends the messages "1" to `messageCount`, and returns their bodies. */
async function sendNumberedMessages(member, matchId, messageCount) {
  const bodies = Array.from({ length: messageCount }, (_, index) => String(index + 1));
  for (const body of bodies) {
    await sendMessage(member, matchId, body);
  }
  return bodies;
}

function getBubble(page, body) {
  return page.getByRole('article').getByText(body, { exact: true });
}

/** The list recycles its rows, so their order on the screen differs from the document's. */
function readBubblesFromTop(page) {
  return page
    .getByRole('article')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((bubble) => bubble.textContent),
    );
}

test('messages queued offline reach both members in order after an app restart', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man } = await createMatchedPair(createMember);
  const womanPage = await openApp(woman);
  const manPage = await openApp(man);
  await openConversation(womanPage, t, 'Ren');
  await openConversation(manPage, t, 'Aoi');
  await goOffline(womanPage);
  for (const body of ['A', 'B', 'C']) {
    await submitMessage(womanPage, t, body);
  }
  await expect(womanPage.getByText('Waiting to send')).toHaveCount(3);

  await womanPage.reload();
  await goOnline(womanPage);

  await expect.poll(() => readBubblesFromTop(manPage)).toEqual(['A', 'B', 'C']);
  await openConversation(womanPage, t, 'Ren');
  await expect.poll(() => readBubblesFromTop(womanPage)).toEqual(['A', 'B', 'C']);
});

test('120 messages missed offline and one during the handshake appear once, in order', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  let beforeHandshake = () => {};
  const page = await openApp(man, {
    // Tall enough to mount every row.
    viewport: { width: 390, height: 6500 },
    beforeLaunch: (blankPage) =>
      blankPage.routeWebSocket(/socket\.io/, async (socket) => {
        await beforeHandshake();
        socket.connectToServer();
      }),
  });
  await openConversation(page, t, 'Aoi');
  await goOffline(page);
  const bodies = await sendNumberedMessages(woman, match.id, 120);
  beforeHandshake = async () => {
    await getBubble(page, '120').waitFor();
    await sendMessage(woman, match.id, '121');
  };

  await goOnline(page);

  await expect.poll(() => readBubblesFromTop(page)).toEqual([...bodies, '121']);
});

test('a conversation keeps its messages and continues across a server restart', async ({
  createMember,
  openApp,
  server,
  t,
}) => {
  const { woman, man } = await createMatchedPair(createMember);
  const womanPage = await openApp(woman);
  const manPage = await openApp(man);
  await openConversation(womanPage, t, 'Ren');
  await openConversation(manPage, t, 'Aoi');
  await goOffline(manPage);
  await submitMessage(womanPage, t, 'Before');
  await expect(womanPage.getByText(/· Sent$/)).toBeVisible();

  await server.stop();
  await submitMessage(womanPage, t, 'During');
  await server.start();
  await goOnline(manPage);

  await expect.poll(() => readBubblesFromTop(manPage)).toEqual(['Before', 'During']);
});

test('premium that was bought after the last visit allows writing offline', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  const page = await openApp(man);
  await openConversation(page, t, 'Aoi');
  await page.getByRole('button', { name: 'Back' }).click();
  await purchasePremium(man);
  await sendMessage(woman, match.id, 'Where are you?');
  await page.getByText('Where are you?').waitFor();
  await goOffline(page);

  await openConversation(page, t, 'Aoi');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a draft survives an app restart', async ({ createMember, openApp, t }) => {
  const { woman, match } = await createMatchedPair(createMember);
  await sendMessage(woman, match.id, 'Hello');
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');
  await page.getByRole('textbox', { name: 'Message' }).fill('About Saturday');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Draft: About Saturday')).toBeVisible();

  await page.reload();

  await openConversation(page, t, 'Ren');
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('About Saturday');
});

test('reading a conversation clears the tab badge', async ({ createMember, openApp, t }) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  await sendNumberedMessages(woman, match.id, 2);
  const page = await openApp(man);
  await expect(page.getByRole('tab', { name: 'Matches, 2 new' })).toBeVisible();

  await openConversation(page, t, 'Aoi');
  await expect(getBubble(page, '2')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Matches', exact: true })).toBeVisible();
});

test('blocking from the menu removes the conversation', async ({ createMember, openApp, t }) => {
  const { woman } = await createMatchedPair(createMember);
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page.getByRole('dialog', { name: /Block/ }).getByRole('button', { name: 'Block' }).click();

  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('the sheet of a round stays open when its row is recycled', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember, { hasPremium: true });
  await createAcceptedRound(woman, man, match.id);
  const page = await openApp(man);
  await openConversation(page, t, 'Aoi');
  await page.getByRole('button', { name: 'Share or cancel' }).click();

  await sendNumberedMessages(woman, match.id, 40);
  await proposeRound(woman, match.id, { course: 'Minato Links' });

  await expect(page.getByText('Minato Links', { exact: true })).toBeAttached();
  await expect(page.getByRole('dialog')).toContainText('Hiyori Hills Golf Club');
  await expect(page.getByRole('dialog')).toBeInViewport();
});

test('a long URL wraps inside its bubble', async ({ createMember, openApp, t }) => {
  const url = `https://example.com/reservations/${'0123456789'.repeat(10)}`;
  const { woman, man, match } = await createMatchedPair(createMember);
  await sendMessage(woman, match.id, url);
  const page = await openApp(man);

  await openConversation(page, t, 'Aoi');

  await expect(getBubble(page, url)).toBeInViewport({ ratio: 1 });
});

test.describe('a first message that is taller than the screen', () => {
  const TALL_MESSAGE = Array.from({ length: 72 }, (_, index) => `Hole ${index + 1}`).join('\n');

  async function expectEndInViewport(page) {
    await expect(page.getByRole('log').getByText(/^\d{1,2}:\d{2}$/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeHidden();
  }

  test('opens at its end', async ({ createMember, openApp, t }) => {
    const { woman, man, match } = await createMatchedPair(createMember);
    await sendMessage(woman, match.id, TALL_MESSAGE);
    const page = await openApp(man);

    await openConversation(page, t, 'Aoi');

    await expectEndInViewport(page);
  });

  test('arrives at its end', async ({ createMember, openApp, t }) => {
    const { woman, man, match } = await createMatchedPair(createMember);
    const page = await openApp(man);
    await openConversation(page, t, 'Aoi');

    await sendMessage(woman, match.id, TALL_MESSAGE);

    await expectEndInViewport(page);
  });
});

test.describe('scrolling', () => {
  async function openLongConversation({ createMember, openApp, t }) {
    const { woman, man, match } = await createMatchedPair(createMember, { hasPremium: true });
    await sendNumberedMessages(woman, match.id, 110);
    const page = await openApp(man);
    await openConversation(page, t, 'Aoi');
    await expect(getBubble(page, '110')).toBeInViewport();
    return { page, man, match, sendFromPartner: (body) => sendMessage(woman, match.id, body) };
  }

  function scrollUpTo(page, body) {
    return expect(async () => {
      await page.getByRole('log').evaluate((list) => list.scrollBy(0, -400));
      await expect(getBubble(page, body)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  }

  test('reaches the first message and returns to the latest', async ({
    createMember,
    openApp,
    t,
  }) => {
    const { page } = await openLongConversation({ createMember, openApp, t });

    await scrollUpTo(page, '1');
    await page.getByRole('button', { name: 'Go to the latest message' }).click();

    await expect(getBubble(page, '110')).toBeInViewport();
  });

  test('follows a received message', async ({ createMember, openApp, t }) => {
    const { page, sendFromPartner } = await openLongConversation({ createMember, openApp, t });

    await sendFromPartner('Tee time Saturday?');

    await expect(getBubble(page, 'Tee time Saturday?')).toBeInViewport({ ratio: 1 });
  });

  test('jumps from older messages to a sent one', async ({ createMember, openApp, t }) => {
    const { page } = await openLongConversation({ createMember, openApp, t });
    await scrollUpTo(page, '70');

    await submitMessage(page, t, 'Saturday works');

    await expect(getBubble(page, 'Saturday works')).toBeInViewport({ ratio: 1 });
  });

  test('jumps from older messages to a sent invitation', async ({ createMember, openApp, t }) => {
    const { page, man, match } = await openLongConversation({ createMember, openApp, t });
    await scrollUpTo(page, '70');

    await proposeRound(man, match.id);

    await expect(page.getByRole('button', { name: 'Cancel invitation' })).toBeInViewport();
  });

  test('keeps the latest message visible when the list shrinks, as above a keyboard', async ({
    createMember,
    openApp,
    t,
  }) => {
    const { page } = await openLongConversation({ createMember, openApp, t });

    await page.setViewportSize({ width: 390, height: 500 });

    await expect(getBubble(page, '110')).toBeInViewport({ ratio: 1 });
  });
});
