import { expect, test } from '../support';

test('mutual likes create one match and show both members the match sheet', async ({
  createMember,
  openApp,
}) => {
  const woman = await createMember();
  const man = await createMember({ gender: 'man' });
  const womanPage = await openApp(woman);
  const manPage = await openApp(man);

  await manPage.getByRole('button', { name: 'Like', exact: true }).click();
  await womanPage.getByRole('button', { name: 'Like', exact: true }).click();

  await expect(womanPage.getByRole('dialog', { name: "It's a match" })).toContainText('Ren');
  await expect(manPage.getByRole('dialog', { name: "It's a match" })).toContainText('Aoi');
  expect((await woman.api.get('/matches')).items).toHaveLength(1);
});
