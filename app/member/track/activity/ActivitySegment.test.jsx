import { screen } from '@testing-library/react-native';

import { addActivity, listActivityDays } from '../../../../dev/testing/activity';
import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import {
  enterText,
  pressButton,
  selectDate,
  selectOption,
} from '../../../../dev/testing/userActions';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  member = await api.createMember();
});

async function openActivity() {
  const phone = await launchSignedIn(api, member);
  await pressButton(/^Exercise: \d+ min today$/);
  return phone;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Activity saved');
}

describe('with 60 minutes on Sunday, 86 on Monday and 24 today', () => {
  beforeEach(async () => {
    await addActivity(member, 'manual', { date: '2027-01-03', exerciseMinutes: 60 });
    await addActivity(member, 'manual', { date: '2027-01-04', exerciseMinutes: 86 });
    await addActivity(member, 'manual', { exerciseMinutes: 24 });
  });

  test('Home counts 110 toward the weekly target', async () => {
    await launchSignedIn(api, member);

    expect(await screen.findByText('110 of 150 this week')).toBeOnTheScreen();
  });

  test('Track counts 110 toward the weekly target', async () => {
    await openActivity();

    expect(await screen.findByText('110 of 150 min this week')).toBeOnTheScreen();
  });
});

test('charts steps', async () => {
  await addActivity(member, 'healthkit', { steps: 6400 });
  await openActivity();

  await selectOption('Steps');

  expect(await screen.findByLabelText(/^Steps, last 30 days: .* 6,400 steps$/)).toBeOnTheScreen();
});

test('lists steps that were typed with a thousands separator', async () => {
  await openActivity();
  await pressButton('Add');
  await enterText('Steps', '12,500');
  await saveForm();

  expect(await screen.findByRole('button', { name: '12,500 steps' })).toBeOnTheScreen();
});

describe('with an entry of 20 minutes today', () => {
  let phone;

  beforeEach(async () => {
    await addActivity(member, 'manual', { exerciseMinutes: 20 });
    phone = await openActivity();
  });

  async function addMinutesWithTimeout(text) {
    phone.transport.dropNextResponse('PUT /activity-days');
    await pressButton('Add');
    await enterText('Exercise minutes', text);
    await pressButton('Save');
    await screen.findByText(/^No internet connection/);
  }

  test('15 more minutes, saved again after a timeout, give 35', async () => {
    await addMinutesWithTimeout('15');
    await saveForm();

    expect(await listActivityDays(member)).toMatchObject([{ exerciseMinutes: 35 }]);
  });

  test('15 more minutes, backdated after a timeout, leave today at 20', async () => {
    await addMinutesWithTimeout('15');
    await selectDate('2027-01-06');
    await saveForm();

    expect(await listActivityDays(member)).toMatchObject([
      { date: '2027-01-08', exerciseMinutes: 20 },
      { date: '2027-01-06', exerciseMinutes: 15 },
    ]);
  });

  test('a correction replaces the value', async () => {
    await pressButton('20 min');
    await enterText('Exercise minutes', '10');
    await saveForm();

    expect(await listActivityDays(member)).toMatchObject([{ exerciseMinutes: 10 }]);
  });

  test('backdating moves the entry', async () => {
    await pressButton('20 min');
    await selectDate('2027-01-02');
    await saveForm();

    expect(await listActivityDays(member)).toMatchObject([
      { date: '2027-01-02', exerciseMinutes: 20 },
    ]);
  });

  test('deleting the entry shows the empty text', async () => {
    await pressButton('20 min');
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await screen.findByText('No entries yet — add your first')).toBeOnTheScreen();
  });
});

test('deletes a synced entry', async () => {
  await addActivity(member, 'health_connect', { steps: 6400 });
  await openActivity();
  await pressButton('6,400 steps');
  await pressButton('Delete Health Connect entry');
  await pressButton('Delete');
  await screen.findByText('Deleted');

  expect(await listActivityDays(member)).toEqual([]);
});
