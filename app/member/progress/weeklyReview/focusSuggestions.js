import { openTab } from '../../openTab';

/** The text of each focus id. Its button opens articleId or calls openScreen(navigation, focus). */
export const FOCUS_SUGGESTIONS = {
  sleep: {
    icon: 'moon',
    title: 'Wind down for better sleep',
    message: 'Sleep has been hard lately. A steady bedtime routine is a good place to start.',
    buttonLabel: 'Read how to sleep better',
    articleId: 'sleeping-better',
  },
  stress: {
    icon: 'leaf',
    title: 'Take five minutes to breathe',
    message: 'Stress has been running high. A few minutes of slow breathing can help.',
    buttonLabel: 'Try slow breathing',
    articleId: 'slow-breathing',
  },
  social: {
    icon: 'people',
    title: 'Reach out to one person',
    message: 'There has been little time with others. One call or shared walk counts.',
    buttonLabel: 'See ways to connect',
    articleId: 'feeling-more-connected',
  },
  check_in: {
    icon: 'sunny',
    title: 'Check in each day',
    message: 'Four taps a day show how sleep, stress and company change over a week.',
    buttonLabel: 'Check in now',
    openScreen: (navigation) => navigation.navigate('CheckIn'),
  },
  exercise: {
    icon: 'walk',
    title: 'Add ten active minutes a day',
    message: 'A walk, or any movement that suits you, counts towards the weekly target.',
    buttonLabel: 'Log activity',
    openScreen: (navigation) => navigation.navigate('ActivityForm'),
  },
  meals: {
    icon: 'nutrition',
    title: 'Log one meal a day',
    message: 'Even one meal a day makes eating patterns easier to see.',
    buttonLabel: 'Log a meal',
    openScreen: (navigation) => navigation.navigate('FoodLog'),
  },
  weigh_in: {
    icon: 'scale',
    title: 'Weigh in once a week',
    message: 'The same day and time each week gives the clearest picture.',
    buttonLabel: 'Add your weight',
    openScreen: (navigation) => navigation.navigate('BiometricForm', { type: 'weight_kg' }),
  },
  next_task: {
    icon: 'checkbox',
    title: 'Keep the programme moving',
    message: 'The daily habits are in place. The next task builds on them.',
    buttonLabel: 'See your next task',
    openScreen: (navigation, { programmeId }) =>
      navigation.navigate('ProgrammeDetail', { programmeId }),
  },
  join_programme: {
    icon: 'flag',
    title: 'Build on a good week',
    message: 'The daily habits are in place. A programme adds a few small tasks each week.',
    buttonLabel: 'Choose a programme',
    openScreen: (navigation) => openTab(navigation, 'Coach', { segment: 'programmes' }),
  },
};
