/**
 * title and body appear on the lock screen, so they name no measurement, condition or value.
 * isoWeekday runs from Monday = 1 to Sunday = 7, and is null for a daily reminder.
 */
export const REMINDER_DEFINITIONS = {
  check_in: {
    title: 'How was your day?',
    body: 'Your check-in takes four taps.',
    defaultSchedule: { isoWeekday: null, hour: 20, minute: 0 },
  },
  weigh_in: {
    title: 'Time for your weekly reading',
    body: 'Tap to add it.',
    defaultSchedule: { isoWeekday: 1, hour: 7, minute: 30 },
  },
  blood_pressure: {
    title: 'Time for your daily reading',
    body: 'Tap to add it.',
    defaultSchedule: { isoWeekday: null, hour: 8, minute: 0 },
  },
  programme_task: {
    title: 'One small step today',
    body: 'Tap to see your next task.',
    defaultSchedule: { isoWeekday: null, hour: 10, minute: 0 },
  },
  weekly_review: {
    title: 'Your weekly review is ready',
    body: 'Tap to see how it went.',
    defaultSchedule: { isoWeekday: 7, hour: 18, minute: 0 },
  },
};
