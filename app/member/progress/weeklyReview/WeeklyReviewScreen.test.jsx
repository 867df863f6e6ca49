import { screen } from '@testing-library/react-native';

import { createCoachedMember } from '../../../../dev/testing/coaching';
import { launchApp, launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { addReading, postReadings } from '../../../../dev/testing/readings';
import { pressButton, selectOption } from '../../../../dev/testing/userActions';

const api = setUpFakeApi();
let coach;
let member;

beforeEach(async () => {
  ({ coach, member } = await createCoachedMember(api, { heightCm: 175, units: { weight: 'lb' } }));
});

async function openReview() {
  const phone = await launchSignedIn(api, member);
  await pressButton(/^Weekly review/);
  await screen.findByText('Suggested focus');
  return phone;
}

async function saveSleepAnswers(localDates, sleep) {
  for (const localDate of localDates) {
    await member.put('/check-ins', { localDate, sleep, stress: 2, social: 2 });
  }
}

test('with too little data, says so and claims no trend', async () => {
  await saveSleepAnswers(['2026-12-28', '2027-01-04', '2027-01-05'], 3);

  await openReview();

  expect(screen.getByText(/^Not enough to show a trend yet/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Up|Down|Steady)/)).toBeNull();
});

test('shows a metric for both weeks with its trend', async () => {
  await saveSleepAnswers(['2026-12-28', '2026-12-29', '2026-12-30'], 2);
  await saveSleepAnswers(['2027-01-04', '2027-01-05', '2027-01-06'], 3);
  await saveSleepAnswers(['2027-01-07'], 1);

  await openReview();

  expect(screen.getByText('Good on 3 days, poor on 1')).toBeOnTheScreen();
  expect(screen.getByText('Week before: okay on 3 days')).toBeOnTheScreen();
  expect(screen.getByText('A better week')).toBeOnTheScreen();
});

test('on a Monday, opens on last week and names the dates compared', async () => {
  api.clock.setTime('2027-01-18T09:00:00Z');

  await openReview();

  expect(
    screen.getByText('Mon 11 Jan to Sun 17 Jan Compared with Mon 4 Jan to Sun 10 Jan'),
  ).toBeOnTheScreen();
});

test("shows weight progress in the member's unit", async () => {
  await addReading(member, 'weight_kg', 90.718474, { measuredAt: '2026-10-01T09:00:00Z' });
  await addReading(member, 'weight_kg', 88.90410452);

  await openReview();

  expect(screen.getByText('4 lb of 10 lb lost')).toBeOnTheScreen();
});

test('names the factor that moved the health score', async () => {
  await postReadings(
    member,
    { weight_kg: 80, systolic: 135 },
    { measuredAt: '2026-12-30T09:00:00Z' },
  );
  await addReading(member, 'systolic', 122);

  await openReview();

  expect(screen.getByText('Blood pressure: +15 points')).toBeOnTheScreen();
});

test('is readable offline after a restart', async () => {
  const phone = await openReview();
  screen.unmount();
  phone.network.setIsOnline(false);

  await launchApp(phone);
  await pressButton(/^Weekly review/);

  expect(await screen.findByText('Mon 4 Jan to Fri 8 Jan')).toBeOnTheScreen();
});

describe('for a coach', () => {
  beforeEach(async () => {
    await saveSleepAnswers(['2027-01-04', '2027-01-05', '2027-01-06'], 1);
    await launchSignedIn(api, coach);
    await pressButton(new RegExp(member.email));
  });

  test('the review names the member', async () => {
    await pressButton('Weekly review');
    await screen.findByText('Suggested focus');

    expect(screen.getByText(member.email)).toBeOnTheScreen();
  });

  test("the review shows the member's focus without its button", async () => {
    await pressButton('Weekly review');

    expect(await screen.findByText('Wind down for better sleep')).toBeOnTheScreen();
    expect(screen.queryByText('Read how to sleep better')).toBeNull();
  });

  test("the member's check-in history is read-only", async () => {
    await selectOption('Logs');
    await selectOption('Check-ins');

    expect(await screen.findAllByText(/^Sleep: poor/)).toHaveLength(3);
    expect(screen.queryByText('Edit')).toBeNull();
  });
});
