import { act, fireEvent, screen } from '@testing-library/react-native';

import { addFoodEntry, addPrivateDish, listFoodEntries } from '../../../../dev/testing/food';
import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import {
  enterText,
  pressButton,
  selectDate,
  selectOption,
} from '../../../../dev/testing/userActions';
import { MINUTE_MS } from '../../../../domain/dates';

const SEARCH_LABEL = 'Search cuisines and dishes';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  api.clock.setTime('2027-01-08T12:30:00Z');
  member = await api.createMember();
});

async function openFoodLog() {
  const phone = await launchSignedIn(api, member);
  await pressButton('Log lunch');
  return phone;
}

async function selectSpaghetti() {
  await pressButton('Italian');
  await pressButton('Spaghetti bolognese');
}

function findHomeTotal(kcalText) {
  return screen.findByRole('button', { name: `Food: ${kcalText} kcal today` });
}

test('acceptance check 7: lunch of 400 kcal at 1½ servings shows 600 kcal and adds 600 to the day', async () => {
  await addFoodEntry(member, { meal: 'breakfast', servings: 0.25 });
  await openFoodLog();
  await selectSpaghetti();
  await selectOption('1½ servings');
  await pressButton('Save to lunch');
  await pressButton('Food: 700 kcal today');

  expect(await screen.findByRole('button', { name: '600 kcal' })).toHaveTextContent(/Lunch/);
  expect(screen.getByRole('heading', { name: 'Today: 700 kcal' })).toBeOnTheScreen();
});

test('any dish in any size takes 5 taps from Home', async () => {
  await launchSignedIn(api, member);

  await pressButton('Log lunch');
  await pressButton('Italian');
  await pressButton('Spaghetti bolognese');
  await selectOption('½ serving');
  await pressButton('Save to lunch');

  expect(await findHomeTotal('200')).toBeOnTheScreen();
});

test('a recent dish in its last size takes 3 taps from Home', async () => {
  await addFoodEntry(member, { servings: 2, loggedAt: '2027-01-07T12:00:00Z' });
  await launchSignedIn(api, member);

  await pressButton('Log lunch');
  await pressButton('Spaghetti bolognese');
  await pressButton('Save to lunch');

  expect(await findHomeTotal('800')).toBeOnTheScreen();
});

test('the Portion Tool scales every figure to the chosen size', async () => {
  await openFoodLog();
  await selectSpaghetti();
  await selectOption('1½ servings');

  for (const text of ['600 kcal', '1½ servings · about 480 g', '28 g', '92 g', '8 g', '956 mg']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('an entry is saved to the chosen meal and date', async () => {
  await openFoodLog();
  await selectOption('Dinner');
  await selectSpaghetti();
  await selectDate('2027-01-05');
  await pressButton('Save to dinner');
  await screen.findByText('Dinner saved');

  expect(await listFoodEntries(member)).toMatchObject([
    { meal: 'dinner', localDate: '2027-01-05' },
  ]);
});

test('a double tap on Save stores one entry', async () => {
  await openFoodLog();
  await selectSpaghetti();
  const saveButton = await screen.findByRole('button', { name: 'Save to lunch' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await findHomeTotal('400');

  expect(await listFoodEntries(member)).toHaveLength(1);
});

test('logging the same dish again stores a second entry', async () => {
  await openFoodLog();
  await selectSpaghetti();
  await pressButton('Save to lunch');
  await pressButton('Log lunch');
  await selectSpaghetti();
  await pressButton('Save to lunch');
  await findHomeTotal('800');

  expect(await listFoodEntries(member)).toHaveLength(2);
});

test('a portion corrected after a timeout is the one stored', async () => {
  const phone = await openFoodLog();
  await selectSpaghetti();
  phone.transport.dropNextResponse('POST /food-entries');
  await pressButton('Save to lunch');
  await screen.findByText(/^No internet connection/);

  await selectOption('2 servings');
  await pressButton('Save to lunch');
  await screen.findByText('Lunch saved');

  expect(await listFoodEntries(member)).toMatchObject([{ servings: 2, kcal: 800 }]);
});

test('Save is disabled offline', async () => {
  const phone = await openFoodLog();
  await selectSpaghetti();

  act(() => phone.network.setIsOnline(false));

  expect(await screen.findByRole('button', { name: 'Save to lunch' })).toBeDisabled();
});

test('a search finds both cuisines and dishes', async () => {
  await openFoodLog();
  await enterText(SEARCH_LABEL, 'salad');

  expect(await screen.findByRole('button', { name: 'Potato salad' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Soups and salads' })).toBeOnTheScreen();
});

test('a new private dish of 141.1 kcal shows 212 kcal at 1½ servings', async () => {
  await openFoodLog();
  await enterText(SEARCH_LABEL, 'Allotment stew');
  await pressButton('Add your own dish');
  await enterText('Calories', '141.1');
  await pressButton('Save and choose a portion');
  await selectOption('1½ servings');

  expect(await screen.findByText('212 kcal')).toBeOnTheScreen();
});

test('a private dish can be deleted', async () => {
  await addPrivateDish(member, { name: 'Allotment stew' });
  await openFoodLog();
  await pressButton('My dishes');
  await pressButton('Allotment stew');
  await pressButton('Delete dish');
  await pressButton('Delete');

  expect(await screen.findByText('No dishes of your own yet')).toBeOnTheScreen();
});

test("an administrator's change to a card appears without a restart", async () => {
  await openFoodLog();
  await screen.findByRole('button', { name: 'Mexican' });
  await pressButton('Back');

  api.database.getTable('cuisine_cards').updateRows({ id: 'mexican' }, { name: 'Latin American' });
  api.clock.advanceTime(MINUTE_MS);
  await pressButton('Log lunch');

  expect(await screen.findByRole('button', { name: 'Latin American' })).toBeOnTheScreen();
});
