import { expect, pressButton, test } from '../support';

test('mutual likes create one match and show both members the match sheet', async ({
  createMember,
  openApp,
}) => {
  const woman = await createMember();
  const man = await createMember({ gender: 'man' });
  const womanPage = await openApp(woman);
  const manPage = await openApp(man);

  await pressButton(manPage, 'Like');
  await pressButton(womanPage, 'Like');

  await expect(womanPage.getByRole('dialog', { name: "It's a match" })).toContainText('Ren');
  await expect(manPage.getByRole('dialog', { name: "It's a match" })).toContainText('Aoi');
  expect((await woman.api.get('/matches')).items).toHaveLength(1);
});
