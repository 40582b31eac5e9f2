import { approveVerification, test as baseTest, expect, failRoute } from '../support';

const test = baseTest.extend({
  /** The first member in the queue. */
  hina: async ({ createMember }, provide) =>
    provide(
      await createMember({ nickname: 'Hina', birthDate: '1994-05-12', verification: 'pending' }),
    ),
  /** The second member in the queue. */
  ryo: async ({ createMember, hina: _hina }, provide) =>
    provide(await createMember({ nickname: 'Ryo', gender: 'man', verification: 'pending' })),
});

const fetchStatus = (member) => member.api.get('/me/verification');
const getApproveButton = (page) => page.getByRole('button', { name: 'Approve' });
const getRejectButton = (page) => page.getByRole('button', { name: 'Reject' });
const getDocumentImage = (page) => page.getByRole('img', { name: 'ID document' });

async function expectReviewOf(page, member) {
  await expect(page.getByRole('heading', { name: member.nickname })).toBeVisible();
  await expect(getDocumentImage(page)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Selfie' })).toBeVisible();
}

async function expectDecidableReviewOf(page, member) {
  await expectReviewOf(page, member);
  await expect(getApproveButton(page)).toBeEnabled();
}

test('approving verifies the member and shows the next', async ({
  hina,
  moderator,
  openConsole,
  ryo,
}) => {
  const page = await openConsole(moderator);

  await getApproveButton(page).click();

  await expectReviewOf(page, ryo);
  await expect(page.getByRole('link', { name: 'Verification 1' })).toBeVisible();
  expect(await fetchStatus(hina)).toMatchObject({ state: 'approved' });
});

test('a digit and R reject with that reason', async ({ hina, moderator, openConsole }) => {
  const page = await openConsole(moderator);
  await expectDecidableReviewOf(page, hina);

  await page.keyboard.type('2r');

  await expect(page.getByText('No one is waiting')).toBeVisible();
  expect(await fetchStatus(hina)).toMatchObject({
    state: 'rejected',
    reason: 'birth_date_mismatch',
  });
});

test('rejecting without a reason asks for one', async ({ hina, moderator, openConsole }) => {
  const page = await openConsole(moderator);

  await getRejectButton(page).click();

  await expect(page.getByText('Choose a reason first.')).toBeVisible();
  expect(await fetchStatus(hina)).toMatchObject({ state: 'pending' });
});

test('a held-down key decides only one request', async ({ hina, moderator, openConsole, ryo }) => {
  const page = await openConsole(moderator);
  await expectDecidableReviewOf(page, hina);
  await page.keyboard.down('a');
  await expectDecidableReviewOf(page, ryo);

  await page.keyboard.down('a');

  await expect(getApproveButton(page)).toBeEnabled();
  expect(await fetchStatus(ryo)).toMatchObject({ state: 'pending' });
});

test('rapidly repeated presses decide only one request', async ({
  hina,
  moderator,
  openConsole,
  ryo,
}) => {
  const page = await openConsole(moderator);
  await expectDecidableReviewOf(page, hina);
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.press('a');
  await expectReviewOf(page, ryo);

  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await page.clock.runFor(400);
    await page.keyboard.press('a');
  }

  await page.clock.resume();
  await expectDecidableReviewOf(page, ryo);
  expect(await fetchStatus(ryo)).toMatchObject({ state: 'pending' });
});

test("the browser's Select All shortcut does not approve", async ({
  hina,
  moderator,
  openConsole,
}) => {
  const page = await openConsole(moderator);
  await expectDecidableReviewOf(page, hina);

  await page.keyboard.press('ControlOrMeta+a');

  await expect(getApproveButton(page)).toBeEnabled();
  expect(await fetchStatus(hina)).toMatchObject({ state: 'pending' });
});

test('a request whose images fail can only be rejected', async ({
  hina,
  moderator,
  openConsole,
}) => {
  const page = await openConsole(moderator);
  await expectReviewOf(page, hina);
  await failRoute(page, 'GET /media/*', { status: 404, code: 'image_not_found' });

  await page.reload();

  await expect(getRejectButton(page)).toBeEnabled();
  await expect(getApproveButton(page)).toBeDisabled();
});

test('a failed decision can be retried', async ({ hina, moderator, openConsole }) => {
  const page = await openConsole(moderator);
  const restoreRoute = await failRoute(page, 'POST /moderation/verifications/*/approve');
  await getApproveButton(page).click();
  await expect(page.getByRole('status')).toContainText('Something went wrong.');
  restoreRoute();

  await getApproveButton(page).click();

  await expect(page.getByRole('status')).toHaveText(`Approved ${hina.nickname}`);
});

test('a request that another moderator decided is reported and skipped', async ({
  hina,
  moderator,
  openConsole,
  ryo,
}) => {
  const page = await openConsole(moderator);
  await expectReviewOf(page, hina);
  await approveVerification(moderator, hina);

  await getApproveButton(page).click();

  await expect(page.getByRole('status')).toContainText('This was already decided');
  await expectReviewOf(page, ryo);
});

test('J and K move through the queue', async ({ hina, moderator, openConsole, ryo }) => {
  const page = await openConsole(moderator);
  await expectReviewOf(page, hina);

  await page.keyboard.press('j');
  await expectReviewOf(page, ryo);

  await page.keyboard.press('k');
  await expectReviewOf(page, hina);
});

test('the birth date is the same day in both calendars outside Japan', async ({
  hina,
  moderator,
  openConsole,
}) => {
  const page = await openConsole(moderator, { timezoneId: 'America/Los_Angeles' });

  await expectReviewOf(page, hina);

  await expect(page.getByRole('definition')).toContainText(['May 12, 1994', '平成6年5月12日']);
});

test('Z enlarges the document', async ({ hina, moderator, openConsole }) => {
  const page = await openConsole(moderator);
  await expectReviewOf(page, hina);
  const initialBox = await getDocumentImage(page).boundingBox();

  await page.keyboard.press('z');

  const zoomedBox = await getDocumentImage(page).boundingBox();
  expect(zoomedBox.width).toBeGreaterThan(2 * initialBox.width);
});

test('the rotate button rotates the document', async ({ hina, moderator, openConsole }) => {
  const page = await openConsole(moderator);
  await expectReviewOf(page, hina);

  await page.getByRole('button', { name: 'Rotate: ID document' }).click();

  await expect(getDocumentImage(page)).toHaveCSS('rotate', '90deg');
});

test('an empty queue shows a new request without a reload', async ({
  createMember,
  moderator,
  openConsole,
}) => {
  const page = await openConsole(moderator);
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('No one is waiting')).toBeVisible();
  const member = await createMember({ verification: 'pending' });

  await page.clock.fastForward('00:30');

  await expectReviewOf(page, member);
});
