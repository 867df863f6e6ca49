import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createServices } from '../services/createServices';

let services;

async function loadDrafts() {
  await services.draftStore.getState().loadDrafts();
  return services.draftStore.getState().drafts;
}

beforeEach(async () => {
  services = createServices({ ...createFakeAdapters(), clock: createFakeClock() });
  await services.session.startSession({ token: 'token', member: { id: 'member' } });
  await services.encryptedStorage.setItem('drafts', {
    nutrition: { fish: 1 },
    goals: { goals: ['stress'] },
  });
});

test('removing a draft keeps the others stored', async () => {
  await loadDrafts();

  services.draftStore.getState().removeDraft('goals');

  expect(await services.encryptedStorage.getItem('drafts')).toEqual({ nutrition: { fish: 1 } });
});

test('sign-out erases the drafts', async () => {
  await loadDrafts();

  await services.session.endSession();

  expect(await loadDrafts()).toEqual({});
});

test('a load that finishes after sign-out restores no draft', async () => {
  await Promise.all([loadDrafts(), services.session.endSession()]);

  expect(await loadDrafts()).toEqual({});
});
