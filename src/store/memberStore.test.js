import { createMemberStore, restoreMemberStores } from './memberStore';
import { endSession } from './sessionStore';
import { appStorage } from './storage';

function createDraftStore() {
  return createMemberStore(() => ({ text: '' }), { storageKey: 'draft' });
}

test('restores a store that was created before the launch completed', async () => {
  createDraftStore().setState({ text: 'Tee time?' });
  const store = createDraftStore();

  await restoreMemberStores();

  expect(store.getState().text).toBe('Tee time?');
});

test('restores a store that is created after the launch', async () => {
  createDraftStore().setState({ text: 'Tee time?' });
  await restoreMemberStores();

  const store = createDraftStore();

  expect(store.getState().text).toBe('Tee time?');
});

test('a sign-out resets the state', async () => {
  const store = createMemberStore(() => ({ text: '' }));
  store.setState({ text: 'Tee time?' });

  await endSession('expired');

  expect(store.getState().text).toBe('');
});

test('a sign-out deletes the stored state of a store that was never created', async () => {
  await appStorage.setItem('member:filters', '{"state":{"ageMin":30}}');

  await endSession('voluntary');

  expect(await appStorage.getItem('member:filters')).toBeNull();
});
