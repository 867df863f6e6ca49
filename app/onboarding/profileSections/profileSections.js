import BasicsFields from './BasicsFields';
import { toBasicsChanges, toBasicsFormValues } from './basicsForm';
import GoalsFields from './GoalsFields';
import HealthHistoryFields from './HealthHistoryFields';

/** The forms that both the Profile Builder and Profile edit show. */
export const PROFILE_SECTIONS = {
  basics: {
    title: 'Basics',
    heading: 'Let’s start with you',
    description: 'A few details help us work out your health score.',
    Fields: BasicsFields,
    toFormValues: toBasicsFormValues,
    toChanges: toBasicsChanges,
  },
  healthHistory: {
    title: 'Health history',
    heading: 'Your health so far',
    description: 'This helps your coach fit advice to you.',
    Fields: HealthHistoryFields,
    toFormValues: ({ smoker, conditions }) => ({ smoker, conditions }),
    toChanges: (formValues) => formValues,
  },
  goals: {
    title: 'Goals',
    heading: 'What would you like to work on?',
    description: 'Choose one or more. You can change this later.',
    Fields: GoalsFields,
    toFormValues: ({ goals }) => ({ goals }),
    toChanges: (formValues) => formValues,
  },
};
