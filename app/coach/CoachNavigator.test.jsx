import { screen } from '@testing-library/react-native';

import { createCoachedMember } from '../../dev/testing/coaching';
import { assignCoach } from '../../dev/testing/coachMode';
import { uploadLabFile } from '../../dev/testing/labs';
import { launchApp, launchSignedIn, setUpFakeApi } from '../../dev/testing/phone';
import { postReadings } from '../../dev/testing/readings';
import { enterText, pressButton, selectOption } from '../../dev/testing/userActions';

const api = setUpFakeApi();
let coach;
let member;

beforeEach(async () => {
  ({ coach, member } = await createCoachedMember(api, { displayName: 'Ada Byron' }));
  await api.createMember({ coachId: coach.id, displayName: 'Bo Diaz' });
  await postReadings(
    member,
    { systolic: 184, diastolic: 112 },
    { measuredAt: '2027-01-08T07:00:00Z' },
  );
});

describe('Member List', () => {
  test('says who needs the coach and why', async () => {
    await launchSignedIn(api, coach);

    expect(await screen.findByText('1 of 2 needs you today')).toBeOnTheScreen();
    expect(screen.getByText('Blood pressure 184/112 mmHg, 2 hours ago')).toBeOnTheScreen();
  });

  test('filters by reason', async () => {
    await launchSignedIn(api, coach);

    await selectOption('Alerts 1');

    expect(await screen.findByText('Ada Byron')).toBeOnTheScreen();
    expect(screen.queryByText('Bo Diaz')).not.toBeOnTheScreen();
  });

  test('opens Labs for a member whose first reason is a lab report', async () => {
    await uploadLabFile(await api.createMember({ coachId: coach.id, displayName: 'Cy Evans' }));
    await launchSignedIn(api, coach);

    await pressButton(/Cy Evans/);

    expect(await screen.findByRole('radio', { name: 'Labs' })).toBeChecked();
  });

  test('says when a search finds nobody', async () => {
    await launchSignedIn(api, coach);

    await enterText('Search members', 'Zoe');

    expect(await screen.findByText('No members match')).toBeOnTheScreen();
  });
});

describe("a reassigned member's cached records", () => {
  let phone;

  async function readCacheAfterOfflineRestart() {
    screen.unmount();
    phone.network.setIsOnline(false);
    const { cacheStore } = await launchApp(phone);
    return JSON.stringify(cacheStore.getState().entries);
  }

  beforeEach(async () => {
    phone = await launchSignedIn(api, coach);
    await pressButton(/Ada Byron/);
    await screen.findByText('184/112 mmHg');
    await assignCoach(api, member, await api.createCoach());
  });

  test('are erased at the next step on Member Detail', async () => {
    await selectOption('Logs');
    await screen.findByText('No longer your member');

    expect(await readCacheAfterOfflineRestart()).not.toContain(member.id);
  });

  test('are erased when Member List next loads', async () => {
    screen.unmount();
    await launchApp(phone);
    await screen.findByText('Nobody is waiting for you today');

    expect(await readCacheAfterOfflineRestart()).not.toContain(member.id);
  });
});

describe('the account screen', () => {
  beforeEach(async () => {
    await launchSignedIn(api, coach);
    await pressButton('Your account');
  });

  test('adds a saved reply', async () => {
    await pressButton(/Saved replies/);
    await pressButton('Add a reply');

    await enterText('Reply', 'Well done!');
    await pressButton('Save');

    expect(await screen.findByText('Well done!')).toBeOnTheScreen();
  });

  test('deletes a saved reply', async () => {
    await coach.post('/saved-replies', { text: 'Well done!' });
    await pressButton(/Saved replies/);

    await pressButton('Delete reply');
    await pressButton('Delete');

    expect(await screen.findByText('No saved replies yet')).toBeOnTheScreen();
  });

  test('signs out', async () => {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Activation code')).toBeOnTheScreen();
  });
});
