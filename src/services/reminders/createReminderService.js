import { REMINDER_DEFINITIONS } from './reminderDefinitions';

const STORAGE_KEY = 'reminders';

const DEFAULT_REMINDERS = Object.entries(REMINDER_DEFINITIONS).map(([id, { defaultSchedule }]) => ({
  id,
  isEnabled: false,
  ...defaultSchedule,
}));

/** A reminder is { id, isEnabled, isoWeekday, hour, minute }, in the phone's local time. */
export function createReminderService({ encryptedStorage, notifications, session, sessionStore }) {
  session.addSignOutHandler(() => notifications.cancelAllNotifications());

  async function listReminders() {
    return (await encryptedStorage.getItem(STORAGE_KEY)) ?? DEFAULT_REMINDERS;
  }

  function updateNotification({ id, isEnabled, ...schedule }) {
    const { title, body } = REMINDER_DEFINITIONS[id];
    return isEnabled
      ? notifications.scheduleNotification({ id, title, body, ...schedule })
      : notifications.cancelNotification(id);
  }

  /**
   * Changes nothing when reminder is enabled and permission is denied.
   * It rewrites the stored list, so calls must not overlap.
   */
  async function saveReminder(reminder) {
    const isAllowed = !reminder.isEnabled || (await notifications.requestPermission());
    // The session can end while the permission prompt is open.
    if (!isAllowed || sessionStore.getState().status !== 'signedIn') {
      return;
    }
    await updateNotification(reminder);
    const reminders = await listReminders();
    await encryptedStorage.setItem(
      STORAGE_KEY,
      reminders.map((stored) => (stored.id === reminder.id ? reminder : stored)),
    );
  }

  return { listReminders, saveReminder };
}
