import { createPhone, setUpFakeApi, signIn } from '../../../dev/testing/phone';
import { createServices } from '../createServices';

const WEIGH_IN = { id: 'weigh_in', isEnabled: true, isoWeekday: 6, hour: 9, minute: 45 };

const api = setUpFakeApi();
let phone;
let services;

beforeEach(async () => {
  phone = createPhone(api);
  services = await signIn(phone, await api.createMember());
});

const listScheduled = () => phone.notifications.listScheduledNotifications();

async function listEnabledReminders({ reminders }) {
  return (await reminders.listReminders()).filter((reminder) => reminder.isEnabled);
}

test('all five reminders are off until chosen', async () => {
  expect(await services.reminders.listReminders()).toMatchObject([
    { id: 'check_in', isEnabled: false },
    { id: 'weigh_in', isEnabled: false },
    { id: 'blood_pressure', isEnabled: false },
    { id: 'programme_task', isEnabled: false },
    { id: 'weekly_review', isEnabled: false },
  ]);
});

test('changing the time replaces the notification', async () => {
  await services.reminders.saveReminder(WEIGH_IN);
  await services.reminders.saveReminder({ ...WEIGH_IN, hour: 7 });

  expect(listScheduled()).toMatchObject([{ id: 'weigh_in', isoWeekday: 6, hour: 7, minute: 45 }]);
});

test('disabling a reminder cancels its notification, also without permission', async () => {
  await services.reminders.saveReminder(WEIGH_IN);
  phone.notifications.setIsPermissionGranted(false);

  await services.reminders.saveReminder({ ...WEIGH_IN, isEnabled: false });

  expect(listScheduled()).toEqual([]);
});

test.each(['check_in', 'weigh_in', 'blood_pressure', 'programme_task', 'weekly_review'])(
  'the lock screen text of %s holds no health data',
  async (id) => {
    await services.reminders.saveReminder({ ...WEIGH_IN, id });

    const [{ title, body }] = listScheduled();
    expect(`${title} ${body}`).not.toMatch(/\d|weigh|blood|pressure|sleep|stress|score/i);
  },
);

test('keeps the settings after a restart', async () => {
  await services.reminders.saveReminder(WEIGH_IN);

  expect(await listEnabledReminders(createServices(phone))).toEqual([WEIGH_IN]);
});

test('signing out cancels the notifications', async () => {
  await services.reminders.saveReminder(WEIGH_IN);

  await services.session.signOut();

  expect(listScheduled()).toEqual([]);
});

test('the next account on the phone starts without reminders', async () => {
  await services.reminders.saveReminder(WEIGH_IN);
  await services.session.signOut();

  const nextServices = await signIn(phone, await api.createMember());

  expect(await listEnabledReminders(nextServices)).toEqual([]);
});

test('schedules nothing when the session ends during the permission prompt', async () => {
  await Promise.all([services.reminders.saveReminder(WEIGH_IN), services.session.endSession()]);

  expect(listScheduled()).toEqual([]);
});
