import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { postAssessment } from '../../dev/testing/assessments';
import { launchApp, launchSignedIn, setUpFakeApi } from '../../dev/testing/phone';
import { answerQuestions, findAnswerOption } from '../../dev/testing/questionnaireActions';
import { enterText, pressButton, pressControl, selectOption } from '../../dev/testing/userActions';
import { LIFESTYLE_QUESTIONS } from '../../domain/lifestyleQuestions';
import { NUTRITION_QUESTIONS } from '../../domain/nutritionQuestions';

const api = setUpFakeApi();

async function launchAtStep(stepNumber) {
  const member = await (stepNumber === 1
    ? api.createMemberWithoutProfile()
    : api.createMember({ profileStep: stepNumber - 1 }));
  const phone = await launchSignedIn(api, member);
  await findStep(stepNumber);
  return { member, phone };
}

function findStep(stepNumber) {
  return screen.findByText(`Step ${stepNumber} of 6`);
}

async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

async function enterBasics() {
  await selectOption('Female');
  await enterText('Day', '5');
  await enterText('Month', '3');
  await enterText('Year', '1968');
  await enterText('Height', '165');
}

describe('resuming', () => {
  test('acceptance check 3: a restart at step 3 resumes there with the earlier answers kept', async () => {
    const { phone } = await launchAtStep(1);
    await enterBasics();
    await pressButton('Next');
    await selectOption('No');
    await pressControl('checkbox', 'Prediabetes');
    await pressButton('Next');
    await findStep(3);

    await restartApp(phone);

    expect(await findStep(3)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByLabelText('Prediabetes')).toBeChecked();
    await pressButton('Back');
    expect(await screen.findByLabelText('Height')).toHaveDisplayValue('165');
  });

  test('another phone resumes after the last saved step, with its answers', async () => {
    const { member } = await launchAtStep(1);
    await enterBasics();
    await pressButton('Next');
    await findStep(2);
    screen.unmount();

    await launchSignedIn(api, member);

    expect(await findStep(2)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByLabelText('Year')).toHaveDisplayValue('1968');
  });

  test('the first phone skips the steps that another phone has completed since', async () => {
    const { member, phone } = await launchAtStep(2);
    await member.patch('/me', { profileStep: 3 });

    await restartApp(phone);

    expect(await findStep(4)).toBeOnTheScreen();
  });

  test('unsent text survives a restart', async () => {
    const { phone } = await launchAtStep(1);
    await enterText('Year', '1968');
    await screen.findByDisplayValue('1968');

    await restartApp(phone);

    expect(await screen.findByLabelText('Year')).toHaveDisplayValue('1968');
  });

  test('an unsent answer survives a restart', async () => {
    const { phone } = await launchAtStep(5);
    await answerQuestions([NUTRITION_QUESTIONS[0]], 0);
    await screen.findByText('1 of 10 answered');

    await restartApp(phone);

    expect(await findAnswerOption(NUTRITION_QUESTIONS[0], 0)).toBeChecked();
  });
});

describe('going back', () => {
  test('saving an earlier step again does not lower profileStep', async () => {
    const { member } = await launchAtStep(3);
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Next');
    await findStep(2);

    expect((await member.get('/me')).body.profileStep).toBe(2);
  });

  test('passing an unchanged questionnaire again stores no second response', async () => {
    const member = await api.createMember({ profileStep: 5 });
    await postAssessment(member, 'nutrition', 2);
    await launchSignedIn(api, member);
    await pressButton('Back');
    await screen.findByText('10 of 10 answered');
    await pressButton('Next');
    await findStep(6);

    expect((await member.get('/assessments')).body.items).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test("Android's back button opens the previous step", async () => {
      await launchAtStep(4);

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await findStep(3)).toBeOnTheScreen();
    });
  }
});

describe('basics', () => {
  test('Sign out returns to Welcome', async () => {
    await launchAtStep(1);
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Activation code')).toBeOnTheScreen();
  });

  test('a failed save shows the error and keeps the values', async () => {
    const { phone } = await launchAtStep(1);
    await enterBasics();
    phone.transport.stubNextResponse('PATCH /me', 503);
    await pressButton('Next');

    expect(await screen.findByText(/^No internet connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('165');
  });

  test('an empty form shows an error for each required field', async () => {
    await launchAtStep(1);
    await pressButton('Next');

    expect(await screen.findAllByRole('alert')).toHaveLength(3);
  });

  test('a height in feet and inches is stored in centimetres, with the chosen unit', async () => {
    const { member } = await launchAtStep(1);
    await enterBasics();
    await selectOption('feet and inches');
    await enterText('Feet', '5');
    await enterText('Inches', '9');
    await pressButton('Next');
    await findStep(2);

    expect((await member.get('/me')).body).toMatchObject({
      heightCm: 175.26,
      units: { height: 'in' },
    });
  });
});

describe('medications', () => {
  test('acceptance check 4: picking a result for "metformin" lists it and saves its rxcui', async () => {
    const { member } = await launchAtStep(3);
    await enterText('Search medications', 'metformin');
    await pressButton('Add metformin');

    expect(await screen.findByLabelText('Delete medication (metformin)')).toBeOnTheScreen();
    expect((await member.get('/medications')).body.items).toMatchObject([{ rxcui: '6809' }]);
  });

  test('a result shows the synonym that matched', async () => {
    await launchAtStep(3);
    await enterText('Search medications', 'paracetamol');

    expect(await screen.findByText('Also known as paracetamol')).toBeOnTheScreen();
  });

  test('a search without results says what to do', async () => {
    await launchAtStep(3);
    await enterText('Search medications', 'gliclazide');

    expect(
      await screen.findByText(/could not find “gliclazide”.*tell your coach/),
    ).toBeOnTheScreen();
  });
});

describe('questionnaires', () => {
  test('acceptance check 6: answering every lifestyle question with 2 shows a lifestyle score of 50', async () => {
    await launchAtStep(6);
    await answerQuestions(LIFESTYLE_QUESTIONS, 2);
    await pressButton('Finish');

    expect(await screen.findByRole('button', { name: /^Lifestyle score: 50/ })).toBeOnTheScreen();
  });

  test('Next is disabled while the questions are not shown', async () => {
    const { phone } = await launchAtStep(6);
    await screen.findByText('0 of 12 answered');
    phone.transport.stubNextResponse('GET /assessments', 503);
    await pressButton('Back');
    await screen.findByText('We could not load this');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('Next points out the unanswered questions', async () => {
    await launchAtStep(5);
    await answerQuestions([NUTRITION_QUESTIONS[0]], 0);
    await pressButton('Next');

    expect(await screen.findAllByText('Needs an answer')).toHaveLength(9);
  });
});
