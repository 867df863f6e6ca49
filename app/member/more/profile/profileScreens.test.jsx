import { screen } from '@testing-library/react-native';

import { postAssessment } from '../../../../dev/testing/assessments';
import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { answerQuestions } from '../../../../dev/testing/questionnaireActions';
import { postReadings } from '../../../../dev/testing/readings';
import {
  enterText,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../dev/testing/userActions';
import { NUTRITION_QUESTIONS } from '../../../../domain/nutritionQuestions';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  member = await api.createMember({ heightCm: 175, smoker: false });
  await postReadings(member, { weight_kg: 80, systolic: 135 });
});

async function openFromMore(menuItemName, rowName) {
  const phone = await launchSignedIn(api, member);
  await selectTab('More');
  await pressButton(menuItemName);
  await pressButton(rowName);
  return phone;
}

const openProfileSection = (rowName) => openFromMore(/Edit profile/, rowName);
const openNutritionRetake = () => openFromMore(/^Retake assessments/, /^Nutrition questionnaire/);

async function saveProfileAndOpenHome() {
  await pressButton('Save');
  await screen.findByText('Profile saved');
  await pressButton('Back');
  await selectTab('Home');
}

test('changing the height changes the health score at once', async () => {
  await openProfileSection(/^Basics/);
  await enterText('Height', '185');
  await saveProfileAndOpenHome();

  expect(await screen.findByRole('button', { name: /^Health score: 85/ })).toBeOnTheScreen();
});

test('changing to a smoker changes the health score at once', async () => {
  await openProfileSection(/^Health history/);
  await selectOption('Yes');
  await saveProfileAndOpenHome();

  expect(await screen.findByRole('button', { name: /^Health score: 55/ })).toBeOnTheScreen();
});

test('leaving an edited section asks first', async () => {
  await openProfileSection(/^Basics/);
  await enterText('Height', '185');
  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a deleted medication leaves the list', async () => {
  await member.post('/medications', { rxcui: '6809' });
  await openProfileSection(/^Medications/);
  await pressButton('Delete medication (metformin)');
  await pressButton('Delete');

  expect(await screen.findByText('None added')).toBeOnTheScreen();
});

test('a retake adds no duplicate recommendation', async () => {
  await postAssessment(member, 'nutrition', 2, { fish: 0 });
  await openNutritionRetake();
  await answerQuestions([NUTRITION_QUESTIONS[0]], 1);
  await pressButton('Save');
  await screen.findByText('Answers saved');

  const { items } = (await member.get('/recommendations')).body;
  expect(items.map(({ questionId }) => questionId)).toEqual(['vegetables', 'fish']);
});

test('saving a retake again after a timeout stores it once', async () => {
  await postAssessment(member, 'nutrition', 2);
  const phone = await openNutritionRetake();
  await answerQuestions([NUTRITION_QUESTIONS[0]], 4);
  phone.transport.dropNextResponse('POST /assessments');
  await pressButton('Save');
  await screen.findByText(/^No internet connection/);
  await pressButton('Save');
  await screen.findByText('Answers saved');

  const { items } = (await member.get('/assessments')).body;
  expect(items.map(({ answers }) => answers.vegetables)).toEqual([4, 2]);
});
