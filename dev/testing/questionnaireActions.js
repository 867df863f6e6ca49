import { fireEvent, screen, within } from '@testing-library/react-native';

/** Options of different questions share labels, so an option is found within its question. */
export async function findAnswerOption(question, value) {
  const optionGroup = await screen.findByLabelText(question.text);
  return within(optionGroup).getByLabelText(question.options[value].label);
}

export async function answerQuestions(questions, value) {
  for (const question of questions) {
    fireEvent.press(await findAnswerOption(question, value));
  }
}
