import { screen } from '@testing-library/react-native';

import { launchSignedIn, setUpFakeApi } from '../../../../../dev/testing/phone';
import { pressButton } from '../../../../../dev/testing/userActions';

const api = setUpFakeApi();
let member;
let phone;

beforeEach(async () => {
  member = await api.createMember();
  phone = await launchSignedIn(api, member);
});

async function openReviewWithFocus(id) {
  const review = (await member.get('/weekly-review')).body;
  const focus = { id, programmeId: 'move-more' };
  phone.transport.stubNextResponse('GET /weekly-review', 200, { ...review, focus });
  await pressButton(/^Weekly review/);
}

test.each([
  ['sleep', 'Read how to sleep better', 'Small steps to better sleep'],
  ['stress', 'Try slow breathing', 'A few slow breaths for stressful moments'],
  ['social', 'See ways to connect', 'Feeling more connected'],
  ['check_in', 'Check in now', 'Daily check-in'],
  ['exercise', 'Log activity', 'Add activity'],
  ['meals', 'Log a meal', 'Log food'],
  ['weigh_in', 'Add your weight', 'Add a reading'],
  ['next_task', 'See your next task', 'Move more'],
  ['join_programme', 'Choose a programme', 'Choose a programme'],
])('for %s, the button "%s" opens "%s"', async (id, buttonLabel, expectedHeading) => {
  await openReviewWithFocus(id);

  await pressButton(buttonLabel);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('the button of an archived article opens Learn', async () => {
  phone.transport.stubNextResponse('GET /articles', 200, { items: [], nextCursor: null });
  await openReviewWithFocus('sleep');

  await pressButton('See all articles');

  expect(await screen.findByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
});
