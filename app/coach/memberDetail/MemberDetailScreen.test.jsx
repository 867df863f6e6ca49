import { screen, waitFor } from '@testing-library/react-native';

import { addActivity } from '../../../dev/testing/activity';
import { postAssessment } from '../../../dev/testing/assessments';
import { createCoachedMember, joinProgramme, sendMessage } from '../../../dev/testing/coaching';
import { assignCoach } from '../../../dev/testing/coachMode';
import { addFoodEntry } from '../../../dev/testing/food';
import { listLabResults, uploadLabFile } from '../../../dev/testing/labs';
import { launchSignedIn, setUpFakeApi } from '../../../dev/testing/phone';
import { addReading, postReadings } from '../../../dev/testing/readings';
import { enterText, pressButton, selectOption } from '../../../dev/testing/userActions';

const api = setUpFakeApi();
let coach;
let member;

async function openMember({ account = coach, name = /Ada Byron/ } = {}) {
  const phone = await launchSignedIn(api, account);
  await pressButton(name);
  return phone;
}

beforeEach(async () => {
  const fields = { displayName: 'Ada Byron', conditions: ['hypertension', 'arthritis'] };
  ({ coach, member } = await createCoachedMember(api, fields));
});

describe("the member's records", () => {
  test('a score opens its breakdown', async () => {
    await postReadings(member, { weight_kg: 80, systolic: 135 });
    await openMember();

    await pressButton('Health score: 75, Steady');

    expect(await screen.findByText(/135 mmHg/)).toBeOnTheScreen();
  });

  test('Logs switches between food and activity', async () => {
    await addFoodEntry(member);
    await addActivity(member, 'manual', { exerciseMinutes: 20, steps: 4321 });
    await openMember();
    await selectOption('Logs');

    await selectOption('Food');
    expect(await screen.findByText('Spaghetti bolognese')).toBeOnTheScreen();
    await selectOption('Activity');
    expect(await screen.findByText(/4,321 steps/)).toBeOnTheScreen();
  });

  test('conditions are listed with medications', async () => {
    await member.post('/medications', { rxcui: '6809' });
    await openMember();

    await pressButton(/Conditions and medications/);

    expect(await screen.findByText('High blood pressure, Arthritis')).toBeOnTheScreen();
    expect(await screen.findByText('metformin')).toBeOnTheScreen();
  });

  test('a questionnaire shows every answer', async () => {
    await postAssessment(member, 'nutrition', 3);
    await openMember();

    await pressButton('Nutrition questionnaire');

    expect(await screen.findAllByText(/\(3 of 4\)$/)).toHaveLength(10);
  });

  test('an unfinished profile has no scores', async () => {
    await api.createMemberWithoutProfile({ coachId: coach.id, email: 'new@example.com' });

    await openMember({ name: /new@example.com/ });

    expect(await screen.findAllByText('No score yet')).toHaveLength(2);
  });
});

test('a resolved alert leaves the overview', async () => {
  await addReading(member, 'glucose_mmol', 3.2);
  await openMember();

  await pressButton('Resolve');
  await pressButton('Yes, resolve');
  await screen.findByText('Alert resolved');

  await waitFor(() => expect(screen.queryByText('Low glucose alert')).not.toBeOnTheScreen());
});

describe('a lab report that awaits review', () => {
  let phone;

  beforeEach(async () => {
    await uploadLabFile(member);
    phone = await openMember();
    await pressButton(/report\.pdf/);
  });

  test('opens as a PDF', async () => {
    await pressButton('Open PDF');

    await waitFor(() =>
      expect(phone.files.sharedFiles).toMatchObject([{ fileName: 'report.pdf' }]),
    );
  });

  test('is marked as reviewed after its value is entered', async () => {
    await pressButton('Add a result');
    await selectOption('HbA1c');
    await enterText('Result', '6.1');
    await pressButton('Save');
    await pressButton('Mark as reviewed');
    await screen.findByText('Marked as reviewed');

    expect(await listLabResults(member)).toMatchObject([
      { test: 'HbA1c', value: 6.1, enteredBy: 'coach' },
      { fileName: 'report.pdf', status: 'reviewed' },
    ]);
  });
});

describe('the plan', () => {
  async function assignMoveMore() {
    await openMember();
    await selectOption('Plan');
    await pressButton('See all programmes');
    await pressButton(/Move more/);
    await pressButton('Assign programme');
  }

  test('an assigned programme has read-only tasks', async () => {
    await assignMoveMore();

    expect(await screen.findByRole('checkbox', { name: /^Log your steps/ })).toBeDisabled();
  });

  test('a programme can be recommended when another is active', async () => {
    await joinProgramme(member, 'eat-well');
    await assignMoveMore();

    await pressButton('Recommend it instead');
    await screen.findByText('Recommendation sent');

    expect((await member.get('/recommendations')).body.items).toMatchObject([
      {
        pillar: 'exercise',
        text: 'When you have finished your current programme, try “Move more”.',
      },
    ]);
  });

  test('a new recommendation reaches the member', async () => {
    await openMember();
    await pressButton('Recommend');

    await selectOption('Stress');
    await enterText('Recommendation', 'Breathe slowly');
    await pressButton('Send recommendation');
    await screen.findByRole('checkbox', { name: 'Breathe slowly' });

    expect((await member.get('/recommendations')).body.items).toMatchObject([
      { pillar: 'stress', text: 'Breathe slowly' },
    ]);
  });
});

describe('the thread', () => {
  test("labels a former coach's message for the new coach", async () => {
    await sendMessage(coach, member, 'Goodbye');
    const newCoach = await api.createCoach();
    await assignCoach(api, member, newCoach);
    await openMember({ account: newCoach });

    await pressButton('Message');

    expect(await screen.findByText('Previous coach')).toBeOnTheScreen();
  });

  test('asks before Back discards unsent text', async () => {
    await openMember();
    await pressButton('Message');
    await enterText('Message', 'Five walks.');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('closes without asking once the text is sent', async () => {
    await openMember();
    await pressButton('Message');
    await enterText('Message', 'Five walks.');
    await pressButton('Send');
    await screen.findByText(/· Sent$/);

    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: 'Overview' })).toBeChecked();
  });

  test('adds a saved reply to the typed text', async () => {
    await coach.post('/saved-replies', { text: 'Well done!' });
    await openMember();
    await pressButton('Message');
    await enterText('Message', 'Five walks.');

    await pressButton('Saved replies');
    await pressButton('Well done!');
    await pressButton('Send');

    expect(
      await screen.findByLabelText('You: Five walks. Well done!, 9:00 am · Sent'),
    ).toBeOnTheScreen();
  });
});
