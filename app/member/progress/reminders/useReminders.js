import { useEffect, useState } from 'react';

import { useServices } from '../../../../src/context/ServicesContext';
import { useIsInForeground } from '../../../../src/hooks/useDeviceState';
import { useFeedback } from '../../../../src/hooks/useFeedback';

export const PERMISSION_HINT =
  "Fourfold is not allowed to send notifications. Turn them on in your phone's settings to get reminders.";

/**
 * reminders is empty while loading, and includes the change that is being saved. isBlocked means
 * that a reminder is enabled but permission was withdrawn afterwards.
 */
export function useReminders() {
  const { links, notifications, reminders: reminderService } = useServices();
  const { confirmAction, showToast } = useFeedback();
  const isInForeground = useIsInForeground();
  const [storedReminders, setStoredReminders] = useState([]);
  const [pendingReminder, setPendingReminder] = useState(null);
  const [hasPermission, setHasPermission] = useState(true);

  // Runs again when the member returns from the phone's settings.
  useEffect(() => {
    if (isInForeground) {
      Promise.all([
        reminderService.listReminders().then(setStoredReminders),
        notifications.checkPermission().then(setHasPermission),
      ]).catch(() => showToast('We could not load your reminders.', { isError: true }));
    }
  }, [isInForeground, notifications, reminderService, showToast]);

  async function offerAppSettings() {
    const isConfirmed = await confirmAction({
      title: 'Notifications are off',
      message: PERMISSION_HINT,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await links.openAppSettings();
    }
  }

  async function saveReminder(reminder) {
    setPendingReminder(reminder);
    try {
      await reminderService.saveReminder(reminder);
      const isGranted = await notifications.checkPermission();
      setHasPermission(isGranted);
      setStoredReminders(await reminderService.listReminders());
      if (reminder.isEnabled && !isGranted) {
        // Not awaited: the switch reverts while the dialog is open.
        offerAppSettings();
      }
    } catch {
      showToast('We could not change that reminder. Please try again.', { isError: true });
    } finally {
      setPendingReminder(null);
    }
  }

  return {
    reminders: storedReminders.map((stored) =>
      stored.id === pendingReminder?.id ? pendingReminder : stored,
    ),
    isBlocked: !hasPermission && storedReminders.some((reminder) => reminder.isEnabled),
    isSaving: pendingReminder !== null,
    saveReminder,
  };
}
