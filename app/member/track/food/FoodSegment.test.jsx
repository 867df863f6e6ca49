import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import FoodSegment from './FoodSegment';
import { addFoodEntry, addPrivateDish } from '../../../../dev/testing/food';
import {
  createPhone,
  launchApp,
  launchSignedIn,
  setUpFakeApi,
  signIn,
} from '../../../../dev/testing/phone';
import { pressButton, selectOption, selectTab } from '../../../../dev/testing/userActions';
import ScreenStack from '../../../../src/components/shell/ScreenStack';
import { LIGHT_THEME } from '../../../../src/constants/theme';
import { ServicesContext } from '../../../../src/context/ServicesContext';
import { ViewedMemberContext } from '../../../../src/context/ViewedMemberContext';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  member = await api.createMember();
});

async function openFoodSegment() {
  await selectTab('Track');
  await selectOption('Food');
}

async function renderSegmentAsCoach(coach, assignedMember) {
  const services = await signIn(createPhone(api), coach);
  const screens = { Food: () => <FoodSegment Layout={({ children }) => children} /> };
  render(
    <ServicesContext value={services}>
      <ViewedMemberContext value={assignedMember}>
        <PaperProvider theme={LIGHT_THEME}>
          <NavigationContainer>
            <ScreenStack screens={screens} />
          </NavigationContainer>
        </PaperProvider>
      </ViewedMemberContext>
    </ServicesContext>,
  );
}

test('correcting an entry of a deleted dish uses the figures that were logged', async () => {
  const dish = await addPrivateDish(member, { name: 'Broth', kcalPerServing: 100 });
  await addFoodEntry(member, { dishId: dish.id });
  await member.delete(`/private-dishes/${dish.id}`);
  await launchSignedIn(api, member);
  await openFoodSegment();

  await pressButton('Broth');
  await selectOption('2 servings');
  await pressButton('Save to lunch');

  expect(await screen.findByRole('heading', { name: 'Today: 200 kcal' })).toBeOnTheScreen();
});

test('deleting the only entry shows the empty text', async () => {
  await addFoodEntry(member);
  await launchSignedIn(api, member);
  await openFoodSegment();

  await pressButton('Spaghetti bolognese');
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(await screen.findByText('No entries yet — add your first')).toBeOnTheScreen();
});

test("a coach sees an assigned member's entry and cannot open it", async () => {
  const coach = await api.createCoach();
  const assignedMember = await api.createMember({ coachId: coach.id });
  await addFoodEntry(assignedMember);

  await renderSegmentAsCoach(coach, assignedMember);

  expect(await screen.findByText('Spaghetti bolognese')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Spaghetti bolognese' })).not.toBeOnTheScreen();
});

describe('600 kcal logged at 23:50, with the app reopened offline at 00:10', () => {
  beforeEach(async () => {
    api.clock.setTime('2027-01-08T23:50:00Z');
    await addFoodEntry(member, { servings: 1.5 });
    const phone = await launchSignedIn(api, member);
    await pressButton('Food: 600 kcal today');
    await screen.findByRole('heading', { name: 'Today: 600 kcal' });
    screen.unmount();

    api.clock.setTime('2027-01-09T00:10:00Z');
    phone.network.setIsOnline(false);
    await launchApp(phone);
  });

  test('Home shows 0 today', async () => {
    expect(await screen.findByRole('button', { name: 'Food: 0 kcal today' })).toBeOnTheScreen();
  });

  test('Track shows 0 today and 600 yesterday', async () => {
    await openFoodSegment();

    expect(await screen.findByRole('heading', { name: 'Today: 0 kcal' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Yesterday: 600 kcal' })).toBeOnTheScreen();
  });
});
