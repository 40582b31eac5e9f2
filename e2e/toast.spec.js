import { expect, getButton, pressButton, test } from './support';
import { createMatchedPair, openConversation } from './support/chat';
import { proposeRound } from './support/rounds';

/** Returns a handle to an object whose `frameCount` counts the frames in which `button` is covered. */
function countCoveredFrames(button) {
  return button.evaluateHandle((element) => {
    const counter = { frameCount: 0 };
    function checkFrame() {
      const { x, y, width, height } = element.getBoundingClientRect();
      if (!element.contains(document.elementFromPoint(x + width / 2, y + height / 2))) {
        counter.frameCount += 1;
      }
      requestAnimationFrame(checkFrame);
    }
    checkFrame();
    return counter;
  });
}

test('a toast does not cover the Back button while it slides in', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember, { hasPremium: true });
  await proposeRound(man, match.id);
  const page = await openApp(woman);
  await openConversation(page, t, man.nickname);
  const counter = await countCoveredFrames(getButton(page, 'Back'));

  await pressButton(page, 'Accept');
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'detached' });

  expect(await counter.jsonValue()).toEqual({ frameCount: 0 });
});
