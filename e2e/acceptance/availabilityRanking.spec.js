import { addToDay, getToday, parseDay } from '../../src/utils/days';
import { expect, test } from '../support';
import { findCalendarDay, markDays } from '../support/calendar';
import { getTopCard } from '../support/candidates';

const SATURDAY = 6;

function getNextSaturday() {
  const tomorrow = addToDay(getToday(), 1, 'day');
  return addToDay(tomorrow, SATURDAY - parseDay(tomorrow).day(), 'day');
}

test('marking Saturday ranks a member who is free then above an otherwise equal one', async ({
  createMember,
  openApp,
  t,
}) => {
  const saturday = getNextSaturday();
  const freeMember = await createMember({ nickname: 'Aoi' });
  await markDays([freeMember], [saturday]);
  // The more recently active member wins the tie while the viewer has no days.
  const busyMember = await createMember({ nickname: 'Emi' });
  const page = await openApp(await createMember({ gender: 'man' }));
  await expect(getTopCard(page, busyMember)).toBeVisible();

  await page.getByRole('button', { name: 'Calendar' }).click();
  await (await findCalendarDay(page, t, saturday)).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getTopCard(page, freeMember)).toBeVisible();
});
