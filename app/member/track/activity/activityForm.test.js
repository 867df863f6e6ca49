import { validateTotal } from './activityForm';

test.each([
  ['exerciseMinutes', ' 30 ', true],
  ['exerciseMinutes', '1440', true],
  ['exerciseMinutes', '1441', 'One day can have up to 1,440 minutes.'],
  ['exerciseMinutes', '12,5', 'Enter a whole number.'],
  ['exerciseMinutes', '', 'Enter your minutes, your steps, or both.'],
  ['steps', '200 000', true],
  ['steps', '200,001', 'One day can have up to 200,000 steps.'],
  ['steps', '-5', 'Enter a whole number.'],
])('%s of "%s" alone validates as %s', (field, text, expectedResult) => {
  const formValues = { exerciseMinutes: '', steps: '', [field]: text };

  expect(validateTotal(field, formValues, null)).toBe(expectedResult);
});

test('the limit includes the minutes already entered for the day', () => {
  const formValues = { exerciseMinutes: '41', steps: '' };

  expect(validateTotal('exerciseMinutes', formValues, { exerciseMinutes: 1400 })).toBe(
    'One day can have up to 1,440 minutes.',
  );
});
