import { screen, waitFor } from '@testing-library/react-native';

import {
  createCoachedMember,
  joinProgramme,
  listEnrolmentStatuses,
} from '../../../dev/testing/coaching';
import { launchSignedIn, setUpFakeApi } from '../../../dev/testing/phone';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  selectTab,
} from '../../../dev/testing/userActions';

const api = setUpFakeApi();

async function launchWithProgramme(programmeId, tickCount) {
  const member = await api.createMember();
  await joinProgramme(member, programmeId, tickCount);
  return { member, phone: await launchSignedIn(api, member) };
}

test('without a coach, the tab says so and has no message field', async () => {
  await launchSignedIn(api, await api.createMember());

  await selectTab('Coach');
  await screen.findByText('See programmes');

  expect(screen.getByText('Your coach will be assigned soon')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('ticking a recommendation stores it as done', async () => {
  const { coach, member } = await createCoachedMember(api);
  await coach.post(`/recommendations?memberId=${member.id}`, { pillar: 'stress', text: 'Rest' });
  await launchSignedIn(api, member);
  await selectTab('Coach');
  await selectOption('Recommendations');

  await pressControl('checkbox', 'Rest');

  await waitFor(async () =>
    expect((await member.get('/recommendations')).body.items).toMatchObject([{ done: true }]),
  );
});

test('joining a second programme leaves the first, after asking', async () => {
  const { member } = await launchWithProgramme('move-more', 0);
  await selectTab('Coach');
  await selectOption('Programmes');
  await pressButton(/Eat well/);

  await pressButton('Join programme');
  await pressButton('Leave and join');
  await screen.findByText('Week 1 of 6');

  expect(await listEnrolmentStatuses(member)).toEqual([
    ['eat-well', 'active'],
    ['move-more', 'left'],
  ]);
});

test('leaving a programme offers to join it again', async () => {
  await launchWithProgramme('move-more', 1);
  await pressButton(/Move more/);

  await pressButton('Leave programme');
  await pressButton('Leave');

  expect(await screen.findByText('Join programme')).toBeOnTheScreen();
});

test('a task opens the form for its biometricType', async () => {
  await launchWithProgramme('lower-blood-pressure', 0);
  await pressButton(/Lower your blood pressure/);

  await pressControl('link', 'Add a reading');

  expect(await screen.findByRole('radio', { name: 'Blood pressure' })).toBeChecked();
});

test('saving the activity that a task asks for returns to the programme', async () => {
  await launchWithProgramme('move-more', 0);
  await pressButton(/Move more/);

  await pressControl('link', 'Log activity');
  await enterText('Exercise minutes', '20');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Move more' })).toBeOnTheScreen();
});

test('a task opens the thread', async () => {
  await launchWithProgramme('move-more', 0);
  await pressButton(/Move more/);

  await pressControl('link', 'Message your coach');

  expect(await screen.findByRole('radio', { name: 'Messages' })).toBeChecked();
});

test('ticking the next task on Home shows the one after it', async () => {
  await launchWithProgramme('move-more', 2);

  await pressControl('checkbox', /^Tell your coach what you enjoy/);

  expect(await screen.findByRole('checkbox', { name: /^Walk for 10 minutes/ })).not.toBeChecked();
});

test('a tick that fails is reverted', async () => {
  const { phone } = await launchWithProgramme('move-more', 0);
  phone.transport.stubNextResponse('PUT /enrolments', 503);

  await pressControl('checkbox', /^Log your steps/);
  await screen.findByText(/^No internet connection/);

  expect(
    await screen.findByRole('checkbox', { name: /^Log your steps/, checked: false }),
  ).toBeOnTheScreen();
});
