import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../../src/context/ServicesContext';
import { openTab } from '../../openTab';

// push, unlike navigate, leaves an open form of the same name and its typed text untouched.
const TAP_HANDLERS_BY_REMINDER_ID = {
  check_in: (navigation) => navigation.push('CheckIn'),
  weigh_in: (navigation) => navigation.push('BiometricForm', { type: 'weight_kg' }),
  blood_pressure: (navigation) => navigation.push('BiometricForm', { type: 'systolic' }),
  programme_task: (navigation) => openTab(navigation, 'Home'),
  weekly_review: (navigation) => navigation.push('WeeklyReview'),
};

/** Opens the screen of a tapped reminder. */
export function useReminderNavigation() {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () => notifications.subscribeToTaps((id) => TAP_HANDLERS_BY_REMINDER_ID[id]?.(navigation)),
    [navigation, notifications],
  );
}
