import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhone, launchApp, setUpFakeApi, signIn } from '../../../../dev/testing/phone';
import {
  pressButton,
  selectOption,
  selectTab,
  selectTime,
} from '../../../../dev/testing/userActions';

const api = setUpFakeApi();
let phone;

beforeEach(async () => {
  phone = createPhone(api);
  await signIn(phone, await api.createMember());
});

describe('the Reminders screen', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await pressButton(/^Reminders/);
  });

  async function enableReminder(name) {
    fireEvent(await screen.findByLabelText(name), 'valueChange', true);
  }

  test("schedules a weekly reminder on the member's day and time", async () => {
    await enableReminder('Weigh-in');
    await selectOption('Sat');
    await selectTime('09:45');

    await waitFor(() =>
      expect(phone.notifications.listScheduledNotifications()).toMatchObject([
        { id: 'weigh_in', isoWeekday: 6, hour: 9, minute: 45 },
      ]),
    );
  });

  test('denied permission reverts the switch and offers the settings', async () => {
    phone.notifications.setIsPermissionGranted(false);

    await enableReminder('Daily check-in');
    await pressButton('Open settings');

    expect(await screen.findAllByText('Off')).toHaveLength(5);
    expect(phone.links.openedUrls).toEqual(['app-settings:']);
  });

  test('shows the settings hint when permission is withdrawn later', async () => {
    await enableReminder('Weigh-in');
    await screen.findByRole('radio', { name: 'Mon', disabled: false });

    act(() => phone.appState.setIsInForeground(false));
    phone.notifications.setIsPermissionGranted(false);
    act(() => phone.appState.setIsInForeground(true));

    expect(await screen.findByText(/Turn them on in your phone's settings/)).toBeOnTheScreen();
  });
});

describe('tapping a reminder', () => {
  test.each([
    ['check_in', 'heading', { name: 'Daily check-in' }],
    ['weigh_in', 'radio', { name: 'Weight', checked: true }],
    ['blood_pressure', 'radio', { name: 'Blood pressure', checked: true }],
    ['weekly_review', 'heading', { name: 'Weekly review' }],
  ])('%s starts the app on its screen', async (id, expectedRole, expectedOptions) => {
    phone.notifications.tapNotification(id);

    await launchApp(phone);

    expect(await screen.findByRole(expectedRole, expectedOptions)).toBeOnTheScreen();
  });

  test('programme_task returns the open app to Home, which shows the next task', async () => {
    await launchApp(phone);
    await selectTab('More');

    phone.notifications.tapNotification('programme_task');

    expect(await screen.findByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });
});
