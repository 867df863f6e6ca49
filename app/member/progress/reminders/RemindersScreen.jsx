import ReminderCard from './components/ReminderCard';
import { PERMISSION_HINT, useReminders } from './useReminders';
import Button from '../../../../src/components/Button';
import Notice from '../../../../src/components/Notice';
import Screen from '../../../../src/components/Screen';
import Text from '../../../../src/components/Text';
import { useServices } from '../../../../src/context/ServicesContext';

export default function RemindersScreen() {
  const { links } = useServices();
  const { reminders, isBlocked, isSaving, saveReminder } = useReminders();

  return (
    <Screen title="Reminders">
      {isBlocked && (
        <>
          <Notice tone="warning" icon="notifications-off" message={PERMISSION_HINT} />
          <Button label="Open settings" variant="secondary" onPress={links.openAppSettings} />
        </>
      )}
      <Text variant="secondary">
        Choose the reminders that help you. They stay on this phone and never show health details on
        the lock screen.
      </Text>
      {reminders.map((reminder) => (
        <ReminderCard
          key={reminder.id}
          reminder={reminder}
          isDisabled={isSaving}
          onChange={saveReminder}
        />
      ))}
    </Screen>
  );
}
