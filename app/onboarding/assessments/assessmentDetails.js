export const ASSESSMENT_DETAILS = {
  nutrition: {
    title: 'Nutrition questionnaire',
    heading: 'How do you usually eat?',
    description: 'Choose the closest answer. We will suggest a few small changes to try.',
    icon: 'nutrition',
    tone: 'success',
  },
  lifestyle: {
    title: 'Lifestyle assessment',
    heading: 'What is a usual week like?',
    description: 'Think of the past month. Your answers give your lifestyle score.',
    icon: 'sunny',
    tone: 'primary',
  },
};
