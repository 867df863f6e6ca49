import { buildOptions } from './questions.js';

const FREQUENCY_OPTIONS = buildOptions([
  'Hardly ever',
  'Now and then',
  'About half the time',
  'Most of the time',
  'Nearly always',
]);
const DAYS_PER_WEEK_OPTIONS = buildOptions([
  'None',
  '1 or 2 days',
  '3 or 4 days',
  '5 or 6 days',
  'Every day',
]);

// Stored answers are keyed by id, so an id never changes.
export const LIFESTYLE_QUESTIONS = [
  {
    id: 'regular_meals',
    pillar: 'nutrition',
    text: 'On how many days a week do you eat your meals at regular times?',
    options: DAYS_PER_WEEK_OPTIONS,
  },
  {
    id: 'home_cooking',
    pillar: 'nutrition',
    text: 'On how many days a week is your main meal cooked at home?',
    options: DAYS_PER_WEEK_OPTIONS,
  },
  {
    id: 'portions',
    pillar: 'nutrition',
    text: 'How often do you stop eating once you are comfortably full?',
    options: FREQUENCY_OPTIONS,
  },
  {
    id: 'active_days',
    pillar: 'exercise',
    text: 'On how many days a week are you active for 30 minutes or more, such as a brisk walk?',
    options: buildOptions(['None', '1 day', '2 days', '3 or 4 days', '5 days or more']),
  },
  {
    id: 'strength',
    pillar: 'exercise',
    text: 'How often do you work your muscles, such as with weights, bands or heavy gardening?',
    options: buildOptions([
      'Never',
      'About once a month',
      'Every other week',
      'Once a week',
      'Twice a week or more',
    ]),
  },
  {
    id: 'sitting',
    pillar: 'exercise',
    text: 'How long do you spend sitting on a usual day?',
    options: buildOptions([
      'Over 10 hours',
      '8 to 10 hours',
      '6 to 8 hours',
      '4 to 6 hours',
      'Under 4 hours',
    ]),
  },
  {
    id: 'sleep',
    pillar: 'stress',
    text: 'On how many days a week do you wake up feeling rested?',
    options: DAYS_PER_WEEK_OPTIONS,
  },
  {
    id: 'coping',
    pillar: 'stress',
    text: 'When things get stressful, how often do you feel able to cope?',
    options: FREQUENCY_OPTIONS,
  },
  {
    id: 'relaxation',
    pillar: 'stress',
    text: 'On how many days a week do you take some time to unwind?',
    options: DAYS_PER_WEEK_OPTIONS,
  },
  {
    id: 'reliable_support',
    pillar: 'social',
    text: 'When you need help, how often is there someone you can rely on?',
    options: FREQUENCY_OPTIONS,
  },
  {
    id: 'regular_contact',
    pillar: 'social',
    text: 'On how many days a week do you have a good chat with friends or family?',
    options: DAYS_PER_WEEK_OPTIONS,
  },
  {
    id: 'shared_activities',
    pillar: 'social',
    text: 'How often do you do something with other people, such as a meal, club or walk?',
    options: buildOptions([
      'Hardly ever',
      'A few times a year',
      'About once a month',
      'About once a week',
      'Several times a week',
    ]),
  },
];
