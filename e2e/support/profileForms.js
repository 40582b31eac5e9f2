function pressContinue(page, t) {
  return page.getByRole('button', { name: t('common:actions.continue') }).click();
}

export async function fillBasicsStep(page, t) {
  await page.getByRole('textbox', { name: t('profile:fields.nickname') }).fill('Hinata');
  await page.getByRole('radio', { name: t('golf:genders.woman') }).click();
  await page.getByRole('button', { name: t('profile:fields.prefecture') }).click();
  await page.getByRole('radio', { name: t('golf:prefectures.12') }).click();
}

export async function fillGolfStep(page, t) {
  await page.getByRole('radio', { name: t('golf:skillLevels.intermediate') }).click();
  await page.getByRole('textbox', { name: t('profile:fields.averageScore') }).fill('96');
  await page.getByRole('textbox', { name: t('profile:fields.yearsPlaying') }).fill('4');
}

export async function fillPurposesStep(page, t, bio = 'Early tee times and a long lunch.') {
  await page.getByRole('checkbox', { name: t('golf:purposes.round_partner') }).click();
  await page.getByRole('textbox', { name: t('profile:fields.bio') }).fill(bio);
}

/** Completes the first three steps of Profile Setup. */
export async function openPhotosStep(page, t, bio) {
  await fillBasicsStep(page, t);
  await pressContinue(page, t);
  await fillGolfStep(page, t);
  await pressContinue(page, t);
  await fillPurposesStep(page, t, bio);
  await pressContinue(page, t);
}
