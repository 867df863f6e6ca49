import { validateText } from './validateText';

test.each([
  [' \n', 'Write a few words first'],
  [' 🙂🙂🙂 ', true],
  ['abcd', 'Too long by 1 character'],
])('%j with a maxLength of 3 gives %j', (text, expectedResult) => {
  expect(validateText(text, 3)).toBe(expectedResult);
});
