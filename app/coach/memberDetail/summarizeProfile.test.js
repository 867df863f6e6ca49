import { summarizeProfile } from './summarizeProfile';

test.each([
  [[], '56 · Male'],
  [['hypertension'], '56 · Male · High blood pressure'],
  [['hypertension', 'arthritis'], '56 · Male · 2 conditions'],
])('a profile with the conditions %j reads "%s"', (conditions, expectedText) => {
  const member = { birthDate: '1970-06-15', sex: 'male', conditions };

  expect(summarizeProfile(member, '2027-01-08')).toBe(expectedText);
});
