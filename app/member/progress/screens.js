import CheckInScreen from './checkIn/CheckInScreen';
import RemindersScreen from './reminders/RemindersScreen';
import WeeklyReviewScreen from './weeklyReview/WeeklyReviewScreen';

export const PROGRESS_SCREENS = {
  CheckIn: CheckInScreen,
  Reminders: RemindersScreen,
  WeeklyReview: WeeklyReviewScreen,
};
