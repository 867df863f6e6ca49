export const CHECK_IN_ANSWER_LIMITS = { min: 1, max: 3 };

/** labels run from the least healthy answer to the healthiest, so a higher value is always better. */
function buildAnswerOptions(labels) {
  return labels.map((label, index) => ({ value: CHECK_IN_ANSWER_LIMITS.min + index, label }));
}

/** Each id is a field of a check-in. */
export const CHECK_IN_QUESTIONS = [
  {
    id: 'sleep',
    label: 'Sleep',
    text: 'How was your sleep?',
    options: buildAnswerOptions(['Poor', 'Okay', 'Good']),
  },
  {
    id: 'stress',
    label: 'Stress',
    text: 'How was your stress?',
    options: buildAnswerOptions(['High', 'Medium', 'Low']),
  },
  {
    id: 'social',
    label: 'Time with others',
    text: 'How much time with other people?',
    options: buildAnswerOptions(['None', 'A little', 'Plenty']),
  },
];
